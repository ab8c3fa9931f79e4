/** In the order that new teams receive them. */
export const teamColours = {
  red: '#F85454',
  blue: '#60A5FA',
  green: '#4ADE80',
  yellow: '#FDE047',
  orange: '#FB923C',
  purple: '#C084FC',
  pink: '#F9A8D4',
  teal: '#2DD4BF',
  lime: '#BEF264',
  sky: '#BAE6FD',
  bronze: '#CD9A5B',
  silver: '#CBD5E1',
};

export type TeamColourName = keyof typeof teamColours;

export const teamColourNames = Object.keys(teamColours) as TeamColourName[];
