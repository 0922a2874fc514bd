import type { Scene } from '../pictures/scenery';
import type { Film, Show, Title } from './model';

type Row = [
  name: string,
  genre: string,
  year: number,
  rating: number,
  Scene['terrain'],
  palette: number,
  plot: string,
];

// prettier-ignore
const FILM_ROWS: Row[] = [
  ['The Quiet Harbour', 'Drama', 2024, 7.8, 'sea', 1, 'A retired ferry pilot takes one last night crossing, with a passenger who knows why she left the island.'],
  ['Two Tongues', 'Drama', 2025, 7.4, 'dunes', 2, 'An interpreter on a desert dig begins to improve what each side says. With English and Turkish sound and subtitles.'],
  ['Kuzey Işıkları', 'Drama', 2022, 8.1, 'forest', 3, 'İki kardeş, babalarından kalan yarım bir haritayla kuzeye doğru yola çıkar.'],
  ['Paper Lanterns', 'Drama', 2019, 7.1, 'city', 0, 'On the last evening before their street is pulled down, five neighbours throw the festival they always put off.'],
  ['Above the Treeline', 'Adventure', 2023, 7.6, 'mountains', 5, 'A mapmaker and a smuggler share one rope across a pass that neither has told the truth about.'],
  ['Salt Road', 'Adventure', 2021, 6.9, 'dunes', 6, 'Forty camels, nine days of water, and a guide who has only ever made the journey at night.'],
  ['Son Vapur', 'Adventure', 2020, 7.3, 'sea', 0, 'Gecenin son vapuru iskeleye yanaşmayınca yolcular dümene geçmek zorunda kalır.'],
  ['Ember Valley', 'Adventure', 2018, 6.7, 'forest', 2, 'A fire lookout sees smoke in a valley that burned down thirty years ago.'],
  ['Neon Meridian', 'Science Fiction', 2026, 8.3, 'city', 4, 'In a city that sells its daylight by the hour, a meter reader finds a street where the sun never sets.'],
  ['The Second Sun', 'Science Fiction', 2024, 7.9, 'mountains', 6, 'The colony has a week to prepare for a dawn that was not due for another century.'],
  ['Low Orbit', 'Science Fiction', 2022, 7.0, 'dunes', 4, 'Two salvage crews race for a falling station, and find that someone has kept its garden alive.'],
  ['Signal from Ice', 'Science Fiction', 2017, 6.8, 'mountains', 1, 'A glacier gives up a radio that is still playing tomorrow’s forecast.'],
];

// prettier-ignore
const SHOW_ROWS: Row[] = [
  ['Night Shift', 'Crime', 2023, 8.4, 'city', 4, 'The detectives who work from midnight to eight get the cases that nobody wants by daylight.'],
  ['Boğaz’ın Sırları', 'Crime', 2021, 8.0, 'sea', 6, 'Bir kılavuz kaptan, Boğaz’dan geçen her geminin ardında bir sır bıraktığını fark eder.'],
  ['Wild Latitudes', 'Nature', 2025, 8.8, 'forest', 5, 'One line around the globe, and everything that lives along it.'],
  ['High Pastures', 'Nature', 2020, 7.7, 'mountains', 3, 'A year with the herders who follow the melting snow.'],
];

const EPISODE_NAMES = [
  ['First Light', 'The Crossing', 'Still Water', 'Long Shadows'],
  ['Homecoming', 'Thin Ice', 'Last Orders'],
];

function titlesOf(rows: Row[], firstId: number, firstCategoryId: number): Title[] {
  const genres = [...new Set(rows.map(([, genre]) => genre))];
  return rows.map(([name, genre, year, rating, terrain, palette, plot], index) => ({
    id: firstId + index,
    name,
    category: { id: firstCategoryId + genres.indexOf(genre), name: genre },
    picture: `/posters/${firstId + index}.svg`,
    year,
    rating,
    plot,
    scene: { terrain, palette },
  }));
}

export const FILMS: Film[] = titlesOf(FILM_ROWS, 301, 11).map(title => ({
  ...title,
  extension: title.name === 'Two Tongues' ? 'm3u8' : 'mp4',
}));

export const SHOWS: Show[] = titlesOf(SHOW_ROWS, 401, 21).map(title => ({
  ...title,
  episodes: EPISODE_NAMES.flatMap((names, season) =>
    names.map((name, index) => ({
      id: title.id * 100 + (season + 1) * 10 + index + 1,
      season: season + 1,
      number: index + 1,
      name,
      extension: 'mp4',
    })),
  ),
}));
