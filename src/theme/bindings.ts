/** Cloth colours for a book with no cover, and for a voice's tile. */
export const BINDING_CLOTHS = ['#1F5C5A', '#7A3530', '#34486B', '#57592A', '#603D60', '#80501C'];
export const BINDING_LETTERING = '#FBF3DF';

/** The same name always gets the same cloth. */
export function clothFor(name: string): string {
  let sum = 0;
  for (let index = 0; index < name.length; index++) sum += name.charCodeAt(index);
  return BINDING_CLOTHS[sum % BINDING_CLOTHS.length];
}
