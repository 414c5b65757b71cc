/**
 * The districts of Seoul and Taipei. Every address there names one, and no source lists them. The points are
 * model-written, good to about a kilometre, and stand at each district's busiest part.
 */
import type { GeoName } from './geoname';

const SEOUL = `Jongno-gu 종로구 鍾路区 37.574 126.984; Jung-gu 중구 中区 37.562 126.992; Yongsan-gu 용산구 龍山区 37.533 126.990;
  Seongdong-gu 성동구 城東区 37.552 127.042; Gwangjin-gu 광진구 広津区 37.539 127.082;
  Dongdaemun-gu 동대문구 東大門区 37.578 127.050; Jungnang-gu 중랑구 中浪区 37.598 127.090;
  Seongbuk-gu 성북구 城北区 37.595 127.020; Gangbuk-gu 강북구 江北区 37.635 127.025; Dobong-gu 도봉구 道峰区 37.662 127.042;
  Nowon-gu 노원구 蘆原区 37.650 127.065; Eunpyeong-gu 은평구 恩平区 37.608 126.923;
  Seodaemun-gu 서대문구 西大門区 37.570 126.937; Mapo-gu 마포구 麻浦区 37.555 126.920; Yangcheon-gu 양천구 陽川区 37.523 126.860;
  Gangseo-gu 강서구 江西区 37.555 126.842; Guro-gu 구로구 九老区 37.497 126.878; Geumcheon-gu 금천구 衿川区 37.465 126.895;
  Yeongdeungpo-gu 영등포구 永登浦区 37.521 126.910; Dongjak-gu 동작구 銅雀区 37.503 126.947;
  Gwanak-gu 관악구 冠岳区 37.480 126.945; Seocho-gu 서초구 瑞草区 37.493 127.012; Gangnam-gu 강남구 江南区 37.514 127.043;
  Songpa-gu 송파구 松坡区 37.508 127.110; Gangdong-gu 강동구 江東区 37.540 127.138;
  Myeongdong 명동 明洞 37.563 126.985; Hongdae 홍대 弘大 37.555 126.923; Seongsu 성수 聖水 37.544 127.056;
  Itaewon 이태원 梨泰院 37.534 126.994; Insadong 인사동 仁寺洞 37.574 126.985; Apgujeong 압구정 狎鴎亭 37.527 127.033`;

const TAIPEI = `Zhongzheng 中正區 25.037 121.519; Datong 大同區 25.061 121.514; Zhongshan 中山區 25.060 121.532;
  Songshan 松山區 25.054 121.557; Da'an 大安區 25.033 121.543; Wanhua 萬華區 25.036 121.501; Xinyi 信義區 25.034 121.567;
  Shilin 士林區 25.098 121.525; Beitou 北投區 25.129 121.501; Neihu 內湖區 25.074 121.587; Nangang 南港區 25.053 121.607;
  Wenshan 文山區 24.993 121.559`;

/** Enough to be told from a village, and too few to be taken for a city. */
const POPULATION = 40_000;

export function cityDistricts(places: GeoName[]): GeoName[] {
  return Object.entries({ Seoul: SEOUL, Taipei: TAIPEI }).flatMap(([cityName, table]) => {
    const { country = '', admin = [] } = places.find(({ name }) => name === cityName) ?? {};
    return table.split(/;\s+/).map((row) => {
      const [name = '', ...otherNames] = row.split(' ');
      const [lat, lng] = otherNames.splice(-2);
      return {
        name,
        otherNames,
        point: { lat: Number(lat), lng: Number(lng) },
        country,
        admin,
        population: POPULATION,
      };
    });
  });
}
