const ANY_TASK = '⭐';

/** Earlier rows win, so things ("cat", "car") come before what is done to them ("feed", "wash"). */
const WORDS_BY_EMOJI = {
  '🐈': 'cat kitten litter',
  '🐕': 'dog puppy',
  '🐠': 'fish aquarium tank',
  '🐹': 'hamster guinea cage',
  '🐇': 'rabbit bunny hutch',
  '🐔': 'chicken hen egg',
  '🚗': 'car garage',
  '🚲': 'bike bicycle',
  '♻️': 'recycling recycle bottle',
  '🗑️': 'bin trash rubbish garbage compost',
  '🍽️': 'dish dishwasher plate table',
  '🛏️': 'bed bedroom sheet',
  '🧸': 'toy lego playroom',
  '🧺': 'laundry clothes fold iron sock towel',
  '👟': 'shoe boot',
  '🪥': 'teeth tooth floss',
  '🛁': 'bath bathroom shower',
  '🚽': 'toilet loo',
  '🪟': 'window mirror',
  '🪴': 'plant flower water',
  '🌱': 'lawn mow grass garden weed yard',
  '🍂': 'leaves rake',
  '❄️': 'snow shovel fridge',
  '🎹': 'piano keyboard',
  '🎸': 'guitar',
  '🎻': 'violin cello',
  '✏️': 'homework math maths spelling study revise',
  '📚': 'read reading book library',
  '🎒': 'bag backpack school pack',
  '🥪': 'lunch lunchbox sandwich snack',
  '🍳': 'cook dinner breakfast supper bake kitchen',
  '🛒': 'shop shopping grocery groceries buy',
  '📬': 'mail post letter parcel',
  '🧾': 'bill pay tax',
  '📞': 'call phone ring',
  '⚽': 'football soccer sport exercise training',
  '🔧': 'fix repair mend',
  '🐾': 'pet feed walk',
  '🧹': 'sweep vacuum hoover mop floor tidy room',
  '🧽': 'clean wipe wash dust scrub',
  '🎵': 'practice practise music',
};

const ROWS = Object.entries(WORDS_BY_EMOJI).map(([emoji, words]) => ({
  emoji,
  words: words.split(' '),
}));

export const TASK_EMOJI: readonly string[] = [ANY_TASK, ...Object.keys(WORDS_BY_EMOJI)];

export function suggestEmoji(title: string): string {
  const typed = new Set(title.toLowerCase().split(/[^a-z]+/));
  const isTyped = (word: string): boolean =>
    ['', 's', 'es', 'ing'].some((ending) => typed.has(word + ending));
  return ROWS.find(({ words }) => words.some(isTyped))?.emoji ?? ANY_TASK;
}
