/** 2030-05-04 12:00 UTC, the moment that the guide below is written around. */
export const UNTIDY_NOW = Date.UTC(2030, 4, 4, 12);

export const UNTIDY_PLAYLIST = [
  '',
  '#EXTM3U url-tvg="" tvg-shift=0',
  '#EXTINF:-1 tvg-ID="ridge.tv" tvg-logo="/logos/a,b.png" group-title="News;Local",Ridge, Today',
  'http://127.0.0.1:9/live/viewer/secret/11.ts',
  '=========',
  "#EXTINF: 0 tvg-name='Işık_Çocuk' group-title=Kids tvg-shift=+1.5,IŞIK İki 📺",
  '#EXTVLCOPT:http-user-agent="Box/1 (TV; Linux)"',
  '   streams/ışık two.m3u8|Referrer=http://127.0.0.1:9/?a=1&b=2&!X-Token=t%201',
  '#EXTINF:-1 group-title="Gone",No address',
  '#EXTINF:-1,tvg-id="late.comma" tvg-logo="[""]"group-title="Two',
  'Lines",Late Comma',
  '#KODIPROP:inputstream.adaptive.manifest_type=mpd',
  'https://127.0.0.1:9/watch?username=viewer&password=secret&id=4',
  '#EXTINF:-1 radio="True",Wave FMhttp://127.0.0.1:9/wave',
  '#EXTINF:5400,Dry Valley (1998)',
  'http://127.0.0.1:9/movie/viewer/secret/12.MKV',
  '#EXTINF:-1,Kıyı 2. Sezon 3. Bölüm',
  'http://127.0.0.1:9/vod/kiyi.mp4',
  '#EXTINF:-1,Cold Harbour - S01 E02',
  'http://127.0.0.1:9/series/viewer/secret/13.mp4',
  '#EXTINF:-1,Cold Harbour S01E03',
  'http://127.0.0.1:9/series/viewer/secret/14.mp4',
  'rtsp://127.0.0.1:9/camera',
].join('\r\n');

export const UNTIDY_GUIDE = `<?xml version='1.0'?>
<!DOCTYPE tv SYSTEM "xmltv.dtd">
<tv>
<channel id="7"><display-name lang="tr">Işık Çocuk</display-name></channel>
<!-- <programme start="20300504110000" channel="Ridge.TV"><title>Hidden</title></programme> -->
<programme
   channel='Ridge.TV'stop='20300504160000 +03:00' start='203005041430 +0300'>
  <title lang="en">Rock & Roll &amp;amp; Caf&eacute;</title><title lang="tr-TR">[B]Gündem[/B]</title>
  <desc><![CDATA[<programme> & </programme>]]></desc>
</programme>
<programme start="2030-05-04T13:00:00Z" channel="Ridge.TV"><title>1917</title><desc/></programme>
<programme start="20300504123000 BST" stop="20300504140000 BST" channel="7"><title>Masal &#304;&#x1F4FA;</title></programme>
<programme start="20300504120000" channel="7"/>
<programme start="20300504120000" channel="elsewhere"><title>Unwanted</title></programme>
</tv>
`;
