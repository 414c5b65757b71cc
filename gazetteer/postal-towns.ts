/** Which town or neighbourhood stands near the middle of the postcodes that begin with some digits. Model-written. */
import type { Precision } from '../src/core/model';

export interface PostalTowns {
  country: string;
  /** Where names recur across the country, the region that they are in. */
  region?: string;
  /** How many digits a postcode has. */
  length: number;
  precision: Precision;
  /** Each name after its prefixes. */
  towns: string;
}

export const POSTAL_TOWNS: PostalTowns[] = [
  {
    country: 'SG',
    length: 6,
    precision: 'town',
    towns: `01 02 03 04 05 06 17 Singapore, 07 08 Outram Park, 09 10 Telok Blangah, 11 12 13 Kent Ridge,
      14 15 16 Bukit Merah Estate, 18 19 Bugis, 20 21 Farrer Park, 22 23 Leonie Hill, 24 25 26 27 Tanglin,
      28 29 30 Novena, 31 32 33 Toa Payoh New Town, 34 35 36 37 MacPherson, 38 39 40 41 Geylang,
      42 43 44 45 Marine Parade, 46 47 48 Bedok New Town, 49 50 81 Changi Village, 51 52 Tampines New Town,
      53 54 55 82 Hougang New Town, 56 57 Ang Mo Kio New Town, 58 59 Anak Bukit, 60 61 62 63 64 Jurong West,
      65 66 67 68 Bukit Panjang New Town, 72 73 Woodlands, 75 76 Yishun New Town, 79 80 Yio Chu Kang`,
  },
  {
    country: 'TH',
    region: 'Bangkok',
    length: 5,
    precision: 'town',
    towns: `10100 Samphanthawong, 10110 Watthana, 10120 Sathon, 10200 Phra Nakhon, 10210 Don Mueang, 10240 Bang Kapi,
      10250 Suan Luang, 10260 Phra Khanong, 10300 Dusit, 10310 Huai Khwang, 10330 Pathum Wan, 10400 Ratchathewi,
      10500 Bang Rak, 10600 Khlong San, 10700 Bangkok Noi, 10800 Bang Sue, 10900 Chatuchak`,
  },
  {
    country: 'NL',
    length: 4,
    precision: 'region',
    towns: `10 11 14 Amsterdam, 12 Hilversum, 13 Almere Stad, 15 Zaandam, 16 Hoorn, 17 Schagen, 18 Alkmaar, 19 Beverwijk,
      20 Haarlem, 21 Hoofddorp, 22 Wassenaar, 23 Leiden, 24 Alphen aan den Rijn, 25 The Hague, 26 Delft, 27 Zoetermeer,
      28 Gouda, 29 Ridderkerk, 30 Rotterdam, 31 Vlaardingen, 32 Hellevoetsluis, 33 Dordrecht, 34 IJsselstein,
      35 Utrecht, 36 Maarssen, 37 Soest, 38 Nijkerk, 39 Doorn, 40 Tiel, 41 Culemborg, 42 Gorinchem, 43 Middelburg,
      44 Goes, 45 Terneuzen, 46 Bergen op Zoom, 47 Roosendaal, 48 Breda, 49 Oosterhout, 50 Tilburg, 51 Waalwijk,
      52 's-Hertogenbosch, 53 Oss, 54 Uden, 55 Veldhoven, 56 Eindhoven, 57 Helmond, 58 Venray, 59 Venlo, 60 Roermond,
      61 Sittard, 62 Maastricht, 63 64 Heerlen, 65 Nijmegen, 66 Wijchen, 67 Ede, 68 Arnhem, 69 Zevenaar, 70 Doetinchem,
      71 Lichtenvoorde, 72 Zutphen, 73 Apeldoorn, 74 Rijssen, 75 Enschede, 76 Almelo, 77 Hardenberg, 78 Emmen,
      79 Meppel, 80 Zwolle, 81 Raalte, 82 Dronten, 83 Emmeloord, 84 Heerenveen, 85 Joure, 86 Sneek, 87 Bolsward,
      88 Franeker, 89 90 Leeuwarden, 91 Dokkum, 92 Drachten, 93 Roden, 94 Assen, 95 Stadskanaal, 96 Veendam,
      97 Groningen, 98 Zuidhorn, 99 Appingedam`,
  },
  {
    country: 'BE',
    length: 4,
    precision: 'region',
    towns: `10 11 12 Brussels, 13 Wavre, 14 Nivelles, 15 16 Halle, 17 Asse, 18 Vilvoorde, 19 Zaventem, 20 21 Antwerp,
      22 Herentals, 23 Turnhout, 24 Mol, 25 Lier, 26 Kontich, 28 Mechelen, 29 Brasschaat, 30 31 Leuven, 32 Aarschot,
      33 Tienen, 34 Landen, 35 Hasselt, 36 Genk, 37 Tongeren, 38 Sint-Truiden, 39 Peer, 40 Liège, 41 44 Seraing,
      42 Hannut, 43 Waremme, 45 Huy, 46 Herve, 47 Waimes, 48 Verviers, 49 Stavelot, 50 51 Namur, 53 Andenne, 55 Dinant,
      56 Philippeville, 60 61 62 Charleroi, 64 Chimay, 65 Thuin, 66 Bastogne, 67 Arlon, 68 Bertrix,
      69 Marche-en-Famenne, 70 Mons, 71 La Louvière, 73 Saint-Ghislain, 75 Tournai, 76 Péruwelz, 77 Mouscron, 78 79 Ath,
      80 82 Bruges, 83 Knokke-Heist, 84 Ostend, 85 Kortrijk, 86 Diksmuide, 87 Tielt, 88 Roeselare, 89 Ieper, 90 Ghent,
      91 Sint-Niklaas, 92 Dendermonde, 93 Aalst, 94 Ninove, 95 Geraardsbergen, 96 Zottegem, 97 Oudenaarde, 98 Deinze,
      99 Eeklo`,
  },
  {
    country: 'CH',
    length: 4,
    precision: 'region',
    towns: `10 Lausanne, 11 Morges, 12 Geneva, 13 Orbe, 14 Yverdon-les-Bains, 15 Payerne, 16 Bulle, 17 Fribourg,
      18 Montreux, 19 Sion, 20 22 Neuchâtel, 21 Fleurier, 23 La Chaux-de-Fonds, 24 Le Locle, 25 Biel/Bienne,
      26 Saint-Imier, 27 Moutier, 28 Delémont, 29 Porrentruy, 30 Bern, 31 Belp, 32 Lyss, 33 34 Burgdorf, 35 Konolfingen,
      36 Thun, 37 Frutigen, 38 Interlaken, 39 Visp, 40 41 Basel, 42 Laufen, 43 Rheinfelden, 44 Liestal, 45 Solothurn,
      46 Olten, 47 Balsthal, 48 Zofingen, 49 Langenthal, 50 Aarau, 51 55 Lenzburg, 52 53 Brugg, 54 Baden, 56 Wohlen,
      57 Menziken, 60 Lucerne, 61 Wolhusen, 62 Sursee, 63 Zug, 64 Schwyz, 65 Bellinzona, 66 Locarno, 67 Biasca,
      68 Mendrisio, 69 Lugano, 70 Chur, 71 Ilanz, 72 Schiers, 73 Bad Ragaz, 74 Thusis, 80 83 Zürich, 81 Bülach,
      82 Schaffhausen, 84 Winterthur, 85 Weinfelden, 86 Uster, 87 Uznach, 88 Wädenswil, 89 Dietikon, 90 Sankt Gallen,
      91 Herisau, 92 Uzwil, 93 Arbon, 94 Altstätten, 95 Wil, 96 Wattwil`,
  },
];
