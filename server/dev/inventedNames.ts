const GIVEN_NAMES = (
  'Aisha Callum Beatriz Daniel Freya Emeka Hannah George Imogen Idris Jasmine Kenji Lucía Marek Mei Niall Nadia ' +
  'Oscar Priya Rafael Rosie Stefan Sofia Tariq Una Vikram Wren Xavier Yasmin Zach Zoë Aled'
).split(' ');

const FAMILY_NAMES = (
  "Abbott Bianchi Campbell Dlamini Evans Fernández Gallagher Haddad Iqbal Jensen Kowalski Lloyd Mensah Nakamura O'Brien " +
  'Petrov Quinn Reyes Singh Tanaka Underwood Varga Whitfield Xu Young Zielinski Ashworth Bakker Costa'
).split(' ');

/** Returns a distinct name for each index below 928. Even indexes get a feminine given name. */
export function getInventedName(index: number): { givenName: string; familyName: string; fullName: string } {
  const givenName = GIVEN_NAMES[index % GIVEN_NAMES.length] ?? '';
  const familyName = FAMILY_NAMES[(index * 7 + 3) % FAMILY_NAMES.length] ?? '';
  return { givenName, familyName, fullName: `${givenName} ${familyName}` };
}
