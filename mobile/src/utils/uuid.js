const hex = (base = 0, range = 16) =>
  (base + Math.floor(Math.random() * range)).toString(16);

/** Hermes has no `crypto`. These ids are no secret, and need only differ within one user's data. */
export const newUuid = () =>
  'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, place =>
    place === 'x' ? hex() : hex(8, 4),
  );
