import type { Contact } from '@hockey/core/roster/contacts';

const FIRST_NAMES =
  'Aino Anna Astrid Camille Chloé Elin Emma Eva Freja Giulia Hanna Ingrid Ivana Jana Katarína Lena Lucía Maja Mia Nora Petra Sara Sofia Tereza Zoe'.split(
    ' ',
  );
const LAST_NAME_PREFIXES =
  'Al Berg Björk Blom Dahl Ek Eng Fors Gran Hag Hed Holm Lind Lund Nord Ny Sand Sjö Sund Wall'.split(
    ' ',
  );
const LAST_NAME_SUFFIXES = 'by ell én gren in man qvist sten ström vall'.split(' ');

/** Returns 5,000 contacts with distinct names. */
export function generateContacts(): Contact[] {
  return LAST_NAME_PREFIXES.flatMap((prefix) =>
    LAST_NAME_SUFFIXES.map((suffix) => prefix + suffix),
  ).flatMap((lastName) =>
    FIRST_NAMES.map((firstName) => ({ id: `${firstName} ${lastName}`, firstName, lastName })),
  );
}
