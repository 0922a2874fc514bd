import type { Channel } from './model';

/** Each category, with the programmes its channels show in turn. */
const LINE_UP = [
  {
    category: 'News',
    names: ['Meridian News', 'Işık TV', 'Gündem 24', 'Harbour Business'],
    programmes: [
      'World Briefing',
      'Günün İçinden',
      'The Long Interview',
      'Markets & Money',
      'Ana Haber',
      'Weather Watch',
      'Front Pages',
    ],
  },
  {
    category: 'Sports',
    names: ['Apex Sports', 'Çizgi Spor', 'Velodrome'],
    programmes: [
      'Matchday Live',
      'Alpine Stage',
      'Maç Önü',
      'Courtside',
      'The Ocean Race',
      'Goals of the Week',
      'Son Düdük',
    ],
  },
  {
    category: 'Documentaries',
    names: ['Terra Wild', 'İzler Belgesel', 'Orbit Science'],
    programmes: [
      'Rivers from Above',
      'Anadolu’nun Kuşları',
      'The Deep Reef',
      'Builders of Bridges',
      'A Year on Mars',
      'Kayıp Şehirler',
      'Night Forest',
    ],
  },
  {
    category: 'Entertainment',
    names: ['Lantern One', 'Şölen TV'],
    programmes: [
      'The Big Bake',
      'Sofra Sohbetleri',
      'Quiz Night',
      'Second-hand Gold',
      'Late Lounge',
      'Sahne Senin',
      'Garden Rescue',
    ],
  },
  {
    category: 'Kids',
    names: ['Pebble Kids', 'Uçurtma Çocuk'],
    programmes: [
      'Otter & Owl',
      'Masal Saati',
      'Tiny Inventors',
      'Paper Planets',
      'Renkli Atölye',
      'Dino Diner',
      'Bedtime Boat',
    ],
  },
];

const STATIONS = ['Radyo Boğaziçi', 'Night Jazz FM', 'Coastline Radio'];

const channel = (id: number, name: string): Omit<Channel, 'category'> => ({
  id,
  name,
  picture: `/logos/${id}.svg`,
  guideId: `channel${id}.example`,
  extension: 'm3u8',
});

/** What real line-ups also have: raw MPEG-TS, a dead logo and a channel that the guide lacks. */
const ODDITIES: Record<string, Partial<Channel>> = {
  'Gündem 24': { extension: 'ts' },
  'Çizgi Spor': { extension: 'ts' },
  'Şölen TV': { picture: '/logos/gone.png' },
  'Uçurtma Çocuk': { guideId: null },
};

export const CHANNELS: Channel[] = [
  ...LINE_UP.flatMap(({ category, names }, group) =>
    names.map((name, index) => ({
      ...channel(101 + group * 10 + index, name),
      category: { id: group + 1, name: category },
      ...ODDITIES[name],
    })),
  ),
  ...STATIONS.map((name, index) => ({
    ...channel(201 + index, name),
    category: { id: 9, name: 'Music' },
    guideId: null,
    extension: index === 0 ? 'm3u8' : 'mp3',
    radio: true,
  })),
];

export const programmeTitles = ({ category }: Channel): string[] =>
  LINE_UP[category.id - 1]?.programmes ?? [];
