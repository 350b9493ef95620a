// The layers of the builder's avatar. All are square and share one head position, so any accessory fits any species.

/** The base layer of each species. */
export const SPECIES_IMAGES = {
  dragon: require('../../assets/illustrations/avatars/dragon.png'),
  cat: require('../../assets/illustrations/avatars/cat.png'),
  girl: require('../../assets/illustrations/avatars/girl.png'),
  boy: require('../../assets/illustrations/avatars/boy.png'),
  unicorn: require('../../assets/illustrations/avatars/unicorn.png'),
  dog: require('../../assets/illustrations/avatars/dog.png'),
  robot: require('../../assets/illustrations/avatars/robot.png'),
  bunny: require('../../assets/illustrations/avatars/bunny.png'),
};

/** The base layer of any other species, and the placeholder of a character without a sheet. */
export const UNKNOWN_SPECIES_IMAGE = require('../../assets/illustrations/avatars/unknown.png');

/** Accessories in drawing order. An avatar has at most one in each `slot`. */
export const ACCESSORIES = {
  glasses: { slot: 'face', image: require('../../assets/illustrations/avatars/glasses.png') },
  mask: { slot: 'face', image: require('../../assets/illustrations/avatars/mask.png') },
  bowTie: { slot: 'neck', image: require('../../assets/illustrations/avatars/bow-tie.png') },
  scarf: { slot: 'neck', image: require('../../assets/illustrations/avatars/scarf.png') },
  crown: { slot: 'head', image: require('../../assets/illustrations/avatars/crown.png') },
  wizardHat: { slot: 'head', image: require('../../assets/illustrations/avatars/wizard-hat.png') },
  pirateHat: { slot: 'head', image: require('../../assets/illustrations/avatars/pirate-hat.png') },
  flowers: { slot: 'head', image: require('../../assets/illustrations/avatars/flowers.png') },
};
