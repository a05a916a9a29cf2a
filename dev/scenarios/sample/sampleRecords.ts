import type { Method, Propagation } from '../../../src/domain/propagation';

/** A field named `day` or ending in `Day` counts days from the start date. */
export interface SamplePropagation
  extends
    Pick<Propagation, 'nickname' | 'species' | 'method'>,
    Partial<
      Pick<
        Propagation,
        'waterIntervalDays' | 'location' | 'notes' | 'failureReason' | 'transferNote'
      >
    > {
  daysSinceStart: number;
  parentName?: string;
  rootDay?: number;
  pottedDay?: number;
  establishedDay?: number;
  failedDay?: number;
  transferredDay?: number;
  /** Defaults to one change per interval for as long as the schedule lasted. */
  waterChangeDays?: number[];
  methodChange?: { day: number; fromMethod: Method };
  datedNote?: { day: number; text: string };
  photos?: { day: number; caption?: string }[];
}

const POTHOS = 'Epipremnum aureum';
const MONSTERA = 'Monstera deliciosa';
const HOYA = 'Hoya carnosa';
const RUBBER_TREE = 'Ficus elastica';
const ROSEMARY = 'Salvia rosmarinus';
const BASIL = 'Ocimum basilicum';
const INCH_PLANT = 'Tradescantia zebrina';

const KITCHEN = 'Kitchen window';
const BATHROOM = 'Bathroom shelf';
const PROPAGATION_BOX = 'Prop box';

/** A plant with the nickname of a propagation was promoted from it. */
export const SAMPLE_PLANTS = [
  { name: 'Big Monty', species: MONSTERA, hasPhoto: true },
  { name: 'Hall pothos', species: POTHOS, hasPhoto: true },
  { name: 'Desk pothos', species: POTHOS, hasPhoto: true },
  { name: 'Wax plant', species: HOYA, hasPhoto: false },
  { name: 'Rubber tree', species: RUBBER_TREE, hasPhoto: false },
  { name: 'Rosemary', species: ROSEMARY, hasPhoto: false },
];

const FROM_BIG_MONTY = { species: MONSTERA, parentName: 'Big Monty' };
const FROM_HALL_POTHOS = { species: POTHOS, parentName: 'Hall pothos' };
const FROM_DESK_POTHOS = { species: POTHOS, parentName: 'Desk pothos' };
const FROM_WAX_PLANT = { species: HOYA, parentName: 'Wax plant' };

// prettier-ignore
const FINISHED_PROPAGATIONS: SamplePropagation[] = [
  { ...FROM_BIG_MONTY, nickname: 'Monty junior', method: 'sphagnum', daysSinceStart: 298, rootDay: 19, pottedDay: 47, establishedDay: 80 },
  { ...FROM_BIG_MONTY, nickname: 'Wet stick', method: 'water', daysSinceStart: 298, failedDay: 24, failureReason: 'rot' },
  { ...FROM_WAX_PLANT, nickname: 'Hoya tip', method: 'leca', daysSinceStart: 262, rootDay: 24, pottedDay: 58, establishedDay: 90 },
  { species: BASIL, nickname: 'Supermarket sprig', method: 'water', daysSinceStart: 236, rootDay: 7, pottedDay: 16, establishedDay: 30 },
  { species: 'Pilea peperomioides', nickname: 'Pilea pup', method: 'soil', daysSinceStart: 221, rootDay: 13, pottedDay: 28, establishedDay: 55 },
  { species: BASIL, nickname: 'Balcony basil', method: 'soil', daysSinceStart: 205, failedDay: 9, failureReason: 'dried_out' },
  { ...FROM_BIG_MONTY, nickname: 'Two-leaf top', method: 'sphagnum', daysSinceStart: 181, rootDay: 16, pottedDay: 40, establishedDay: 71, transferredDay: 96, transferNote: 'Housewarming present for Priya' },
  { ...FROM_BIG_MONTY, nickname: 'Middle node', method: 'sphagnum', daysSinceStart: 181, rootDay: 22, pottedDay: 55, establishedDay: 92 },
  { species: BASIL, nickname: 'Pesto jar', method: 'water', daysSinceStart: 155, rootDay: 6, pottedDay: 15, establishedDay: 29 },
  { ...FROM_HALL_POTHOS, nickname: 'Long vine', method: 'soil', daysSinceStart: 148, failedDay: 20, failureReason: 'rot' },
  { ...FROM_WAX_PLANT, nickname: 'Hoya runner', method: 'leca', daysSinceStart: 139, failedDay: 52, failureReason: 'no_growth' },
  { species: INCH_PLANT, nickname: 'Purple stripes', method: 'water', daysSinceStart: 124, rootDay: 4, pottedDay: 13, establishedDay: 33 },
  { species: INCH_PLANT, nickname: 'Hanging basket', method: 'perlite', daysSinceStart: 124, rootDay: 6, pottedDay: 18, establishedDay: 38 },
  { ...FROM_WAX_PLANT, nickname: 'Hoya node 1', method: 'leca', daysSinceStart: 117, rootDay: 27, pottedDay: 60, establishedDay: 94 },
  { species: BASIL, nickname: 'Last of the summer', method: 'water', daysSinceStart: 106, rootDay: 9, failedDay: 23, failureReason: 'pests' },
  { species: 'Begonia maculata', nickname: 'Polka dots', method: 'perlite', daysSinceStart: 99, rootDay: 18, pottedDay: 39, establishedDay: 68 },
  { species: 'Philodendron hederaceum', nickname: 'Heartleaf', method: 'sphagnum', daysSinceStart: 93, rootDay: 13, pottedDay: 45, establishedDay: 88 },
  { species: POTHOS, nickname: 'Swap table pothos', method: 'water', daysSinceStart: 93, rootDay: 11, pottedDay: 30, establishedDay: 52 },
  { species: POTHOS, nickname: 'Office rescue', method: 'water', daysSinceStart: 81, rootDay: 15, pottedDay: 41, establishedDay: 77 },
  { species: INCH_PLANT, nickname: 'Snapped stem', method: 'water', daysSinceStart: 58, rootDay: 5, pottedDay: 17, establishedDay: 40 },
];

const DETAILED_PROPAGATIONS: SamplePropagation[] = [
  {
    ...FROM_HALL_POTHOS,
    nickname: 'Desk pothos',
    method: 'water',
    daysSinceStart: 270,
    rootDay: 10,
    pottedDay: 34,
    establishedDay: 66,
    photos: [
      { day: 0 },
      { day: 14, caption: 'Something is happening' },
      { day: 31, caption: 'Ready for a pot' },
      { day: 66, caption: 'Two new leaves' },
    ],
  },
  {
    ...FROM_BIG_MONTY,
    nickname: 'Bottom node',
    method: 'perlite',
    daysSinceStart: 74,
    rootDay: 29,
    pottedDay: 63,
    location: BATHROOM,
  },
  {
    species: RUBBER_TREE,
    parentName: 'Rubber tree',
    nickname: 'Rubber tree top',
    method: 'air_layering',
    daysSinceStart: 49,
    notes: 'Mist the moss through the top of the wrap on Sundays.',
  },
  {
    ...FROM_WAX_PLANT,
    nickname: 'Hoya node 2',
    method: 'leca',
    daysSinceStart: 41,
    rootDay: 20,
    location: BATHROOM,
    waterChangeDays: [7, 14, 21],
    methodChange: { day: 28, fromMethod: 'water' },
    photos: [{ day: 22 }, { day: 36, caption: 'Settling into the LECA' }],
  },
  {
    ...FROM_BIG_MONTY,
    species: 'Monstera deliciosa ‘Albo Variegata’',
    nickname: 'Albo top cut',
    method: 'sphagnum',
    daysSinceStart: 34,
    rootDay: 21,
    location: PROPAGATION_BOX,
    datedNote: { day: 9, text: 'Trimmed a soft patch from the cut end and let it dry overnight.' },
    photos: [{ day: 0, caption: 'One aerial root to start with' }, { day: 30 }],
  },
  {
    ...FROM_DESK_POTHOS,
    nickname: 'Desk tip 1',
    method: 'leca',
    daysSinceStart: 22,
    location: PROPAGATION_BOX,
  },
  {
    ...FROM_DESK_POTHOS,
    nickname: 'Desk tip 2',
    method: 'sphagnum',
    daysSinceStart: 22,
    rootDay: 14,
    location: PROPAGATION_BOX,
  },
  {
    ...FROM_HALL_POTHOS,
    nickname: 'Kitchen pothos',
    method: 'water',
    daysSinceStart: 18,
    rootDay: 12,
    location: KITCHEN,
    notes: 'Cut just below the second node. Rainwater only.',
    waterChangeDays: [4, 9],
    photos: [
      { day: 0, caption: 'Fresh cut, two nodes' },
      { day: 12, caption: 'First white nubs' },
      { day: 17, caption: 'Three roots, the longest 4 cm' },
    ],
  },
  {
    species: 'Scindapsus pictus',
    nickname: 'Silver lady',
    method: 'water',
    daysSinceStart: 7,
    location: BATHROOM,
  },
  {
    species: BASIL,
    nickname: 'Basil',
    method: 'water',
    daysSinceStart: 2,
    waterIntervalDays: 5,
    location: KITCHEN,
  },
];

/** Oldest first, which is the order of their jar numbers. */
export const SAMPLE_PROPAGATIONS = [...FINISHED_PROPAGATIONS, ...DETAILED_PROPAGATIONS].sort(
  (first, second) => second.daysSinceStart - first.daysSinceStart,
);
