import { describe, expect, it } from 'vitest';
import { attempt, collectionOf, entriesIn, feature, kmlOf, placemark, read } from '../testing/files';

const JUNE = Date.UTC(2024, 5, 1);
const post = (code: string) => `https://www.instagram.com/p/${code}/`;
const mojibake = (text: string) => String.fromCharCode(...new TextEncoder().encode(text));

describe('Takeout', () => {
  it('reads stars, and finds an unplaced one in its link', async () => {
    const star = (link: string, more: object, at: number[]) =>
      feature({ date: '2024-06-01T00:00:00Z', google_maps_url: `http://maps.google.com/?${link}`, ...more }, at);
    const { format, entries } = await read(
      collectionOf(
        star('cid=11', { location: { name: '兼六園', address: '金沢市兼六町1', country_code: 'JP' } }, [136.66, 36.56]),
        star('q=35.67,139.70', { Comment: 'No location' }, [0, 0]),
        star('cid=12', { Comment: 'No location' }, [0, 0]),
      ),
    );
    expect(format).toBe('takeout');
    expect(entries).toMatchObject([
      { title: '兼六園', shopName: '兼六園', address: '金沢市兼六町1', savedAt: JUNE, eventDate: undefined },
      { note: '', pin: { lat: 35.67, lng: 139.7, precision: 'exact' } },
      { pin: undefined, url: 'http://maps.google.com/?cid=12' },
    ]);
  });

  it('reads the old layout', async () => {
    const Location = { 'Business Name': 'Mole', 'Geo Coordinates': { Latitude: '45.069', Longitude: '7.693' } };
    const old = feature({ Title: 'Mole', 'Google Maps URL': 'http://maps.google.com/?cid=5', Location }, [0, 0]);
    expect(await entriesIn(collectionOf(old))).toMatchObject([{ shopName: 'Mole', pin: { lat: 45.069, lng: 7.693 } }]);
  });

  it('reads a list in any language, under its description, named after its file', async () => {
    const csv = '봄 여행\n\n제목,메모,URL,태그,댓글\n,,,,\n남산,야경,https://example.com/n,서울,좋아요\n';
    expect(await read(csv, '가고 싶은 장소.csv')).toMatchObject({
      format: 'takeout',
      entries: [{ title: '남산', note: '야경\n\n좋아요', tags: ['서울'], lists: ['가고 싶은 장소'] }],
    });
  });
});

describe('KML', () => {
  it('reads folders, HTML descriptions and addresses, and skips shapes', async () => {
    const html =
      '<description><![CDATA[Go <b>early</b><br><a href="https://example.com/t">Tickets</a>]]></description>';
    const { entries, skipped } = await read(
      kmlOf(`<Document><name>Trip</name>${placemark('Loose', '1,2')}
        <Folder><name>Day 1</name>${placemark('A &amp; B', '\n 135.1, 34.2,0 ', html)}
        <Placemark><name>Inn</name><address>Nara</address></Placemark>
        <Placemark><name>Walk</name><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark>
        </Folder></Document>`),
    );
    expect(entries).toMatchObject([
      { title: 'Loose', lists: ['Trip'] },
      { title: 'A & B', lists: ['Day 1'], note: 'Go early\nTickets https://example.com/t', pin: { lat: 34.2 } },
      { title: 'Inn', address: 'Nara', pin: undefined },
    ]);
    expect(skipped).toEqual([{ reason: 'not-a-point', count: 1, examples: ['Walk'] }]);
  });

  it('names a file that only links to an online map', async () => {
    const link = '<NetworkLink><Link><href>https://example.com/map</href></Link></NetworkLink>';
    expect(await attempt(kmlOf(link))).toEqual({ problem: 'online-map-only' });
  });
});

it('reads GPX waypoints, and not tracks or unnamed points', async () => {
  const { entries, skipped } = await read(`<gpx><wpt lat="0" lon="9"><name> Hut\n</name><cmt>Hut</cmt><desc>Water</desc>
    <type>Huts</type><link href="https://example.com/h"/></wpt><wpt lat="1" lon="1"/>
    <wpt lat="95" lon="1"><name>Off</name></wpt><trk><trkseg><trkpt lat="1" lon="1"><name>On</name></trkpt></trkseg></trk></gpx>`);
  expect(entries).toMatchObject([{ title: 'Hut', note: 'Water', lists: ['Huts'], url: 'https://example.com/h' }]);
  expect(skipped.map(({ reason }) => reason)).toEqual(['unnamed', 'bad-coordinates', 'not-a-point']);
});

it('reads Mapstr', async () => {
  const place = feature(
    { name: 'Bar', address: 'Lyon', userComment: 'Late', tags: [{ name: 'Wine, red' }] },
    [4.8, 45.7],
  );
  expect(await entriesIn(collectionOf(place, feature(null, [1, 2])))).toMatchObject([
    { title: 'Bar', address: 'Lyon', note: 'Late', tags: ['wine, red'], pin: { lat: 45.7, lng: 4.8 } },
  ]);
});

it('reads bookmarks with their folders and notes, and only web links', async () => {
  const { entries, skipped } = await read(`<!DOCTYPE NETSCAPE-Bookmark-file-1>
    <DT><H3 PERSONAL_TOOLBAR_FOLDER="true">Leiste</H3><DL><p><DT><H3>Food</H3><DD>About the folder<DL><p>
    <DT><A HREF="https://example.com/?a=1&amp;b=2" ADD_DATE="${JUNE}000" TAGS="Tea,cake">Tea &amp; cake</A><DD>One\nTwo<title>
    <DT><A HREF="javascript:alert(1)">Run</A></DL><p><DT><A HREF="https://example.com/b" ADD_DATE="x">B</A></DL><p>`);
  expect(entries).toMatchObject([
    { title: 'Tea & cake', url: 'https://example.com/?a=1&b=2', note: 'One\nTwo', lists: ['Food'], savedAt: JUNE },
    { title: 'B', lists: [], savedAt: undefined },
  ]);
  expect(skipped).toEqual([{ reason: 'not-a-web-link', count: 1, examples: ['Run'] }]);
});

it('reads Pocket and Raindrop', async () => {
  const link = 'https://example.com/a';
  const seconds = JUNE / 1000;
  for (const pocket of [
    `title,url,time_added,cursor,tags,status\n${link},${link},${seconds},9,a|b,unread`,
    `<title>Pocket Export</title><ul><li><a href="${link}" time_added="${seconds}" tags="a,b">${link}</a></li></ul>`,
  ]) {
    const entry = { title: '', description: '', tags: ['a', 'b'], savedAt: JUNE };
    expect(await read(pocket)).toMatchObject({ format: 'pocket', entries: [entry] });
  }
  const raindrop = `id,title,excerpt,url,folder,tags,cover,favorite\n1,A,About,${link},Eat/Kobe,"a, b",${link}.jpg,true`;
  expect(await read(raindrop)).toMatchObject({
    format: 'raindrop',
    entries: [{ description: 'About', lists: ['Eat', 'Kobe'], tags: ['a', 'b'], imageUrl: `${link}.jpg` }],
  });
});

describe('Instagram', () => {
  it('reads collections with translated keys', async () => {
    const start = (name: string) => ({ title: 'C', string_map_data: { 名前: { value: mojibake(name) } } });
    const row = { string_map_data: { 名前: { href: post('Abc'), value: 'baker' }, 時間: { timestamp: JUNE / 1000 } } };
    const json = JSON.stringify({ saved_saved_collections: [start('パン🥐'), row, start('Later'), row] });
    expect(await entriesIn(json)).toMatchObject([{ title: 'baker', lists: ['パン🥐', 'Later'], savedAt: JUNE }]);
  });

  it('reads the newer layout, and not the links of a post’s owner', async () => {
    const owner = { title: 'Owner', dict: [{ dict: [{ label: 'URL', value: post('Own') }] }] };
    const fields = [{ label: 'URL', href: post('Abc') }, { label: 'Caption', value: mojibake('栗\nパフェ') }, owner];
    const collection = [{ label: 'Name', value: 'Sweets' }, { dict: [{ dict: fields }] }];
    expect(await entriesIn(JSON.stringify([{ label_values: fields }, { label_values: collection }]))).toMatchObject([
      { title: '栗 パフェ', description: '栗\nパフェ', url: post('Abc'), lists: ['Sweets'] },
    ]);
  });

  it('reads the web page', async () => {
    const page = `<html><a href="https://www.instagram.com/baker">baker</a><a href="${post('Abc')}">x</a></html>`;
    expect(await entriesIn(page)).toMatchObject([{ url: post('Abc') }]);
  });
});

it('reads TikTok favourites, and not likes', async () => {
  const [saved, liked] = [1, 2].map((id) => `https://www.tiktokv.com/share/video/700000000000000000${id}/`);
  const Date = '2024-06-01 00:00:00';
  const Activity = {
    'Favorite Videos': { FavoriteVideoList: [{ Date, Link: saved }] },
    'Like List': { ItemFavoriteList: [{ Date, Link: liked }] },
  };
  for (const file of [JSON.stringify({ Activity }), `Date: ${Date} UTC\r\nLink: ${saved}\r\n`]) {
    expect(await read(file)).toMatchObject({ format: 'tiktok', entries: [{ url: saved, savedAt: JUNE }] });
  }
});

it('reads a list of links, with any titles beside them', async () => {
  const list = 'Links\nhttps://www.google.com/maps?q=35.1,139.2\n- [Soba](https://example.com/s)\nwww.example.org\n';
  expect(await read(list)).toMatchObject({
    format: 'links',
    entries: [{ pin: { lat: 35.1, lng: 139.2 } }, { title: 'Soba' }, { url: 'https://www.example.org' }],
  });
});

describe("a browser's JSON bookmarks", () => {
  const url = 'https://a.test/tart';
  const chrome = { name: 'Tart', url, date_added: `${JUNE - Date.UTC(1601, 0, 1)}000` };
  const firefox = { title: 'Tart', uri: url, dateAdded: JUNE * 1000, iconUri: 'https://a.test/icon' };
  const menu = { title: 'menu', children: [{ title: 'Baking', children: [firefox, { uri: 'place:sort=8' }, {}] }] };

  it.each([
    ['Chrome', { roots: { bookmark_bar: { name: 'Bar', children: [{ name: 'Baking', children: [chrome] }] } } }],
    ['Firefox', { type: 'text/x-moz-place-container', children: [menu] }],
  ])('are read from %s, with folders as lists', async (_, file) => {
    expect(await read(JSON.stringify(file))).toMatchObject({
      format: 'bookmarks',
      entries: [{ title: 'Tart', url, lists: ['Baking'], tags: [], savedAt: JUNE }],
    });
  });
});
