import {
  createUniqueName,
  describeActiveCount,
  describeLastActivity,
  findCurrentProject,
  getPatternTitle,
  MAX_PROJECT_NAME_LENGTH,
  searchProjects,
  sortProjects,
} from '.';
import type { Project } from '../records';

function buildProject(fields: Partial<Project>) {
  return {
    id: 'a',
    name: 'Robin',
    status: 'active',
    createdAt: 0,
    lastStitchedAt: null,
    completedAt: null,
    ...fields,
  } as Project;
}

describe('getPatternTitle', () => {
  test.each([
    ['  Winter\n Robin ', 'x.oxs', 'Winter Robin'],
    [null, 'winter_robin.v2.OXS', 'winter robin.v2'],
    [' ', '.oxs', 'Untitled chart'],
  ])('gives the title %j of the file %j as %j', (chartTitle, fileName, expected) => {
    expect(getPatternTitle(chartTitle, fileName)).toBe(expected);
  });

  test('truncates a long title without splitting a surrogate pair', () => {
    expect(getPatternTitle('🌷'.repeat(500), 'x.oxs')).toBe('🌷'.repeat(MAX_PROJECT_NAME_LENGTH));
  });
});

test('numbers a name that other projects have', () => {
  expect(createUniqueName('Robin', ['Robin', 'Robin (2)'])).toBe('Robin (3)');
});

test('sorts projects by their last stitch, or by their creation if they have none', () => {
  const projects = [
    buildProject({ id: 'oldest', createdAt: 1 }),
    buildProject({ id: 'stitched', createdAt: 2, lastStitchedAt: 9 }),
    buildProject({ id: 'new', createdAt: 5 }),
  ];

  expect(sortProjects(projects).map(({ id }) => id)).toEqual(['stitched', 'new', 'oldest']);
});

test('finds projects by every word of the query, ignoring case, accents and order', () => {
  const projects = [buildProject({ name: 'Noël in Paris' }), buildProject({ name: 'Paris roofs' })];

  expect(searchProjects(projects, 'PARIS  noel')).toEqual([projects[0]]);
});

describe('findCurrentProject', () => {
  test('prefers a started project to a newer one without stitches', () => {
    const projects = [buildProject({ id: 'new' }), buildProject({ id: 'started', lastStitchedAt: 1 })];

    expect(findCurrentProject(projects, new Set())?.id).toBe('started');
  });

  test('skips read-only and archived projects', () => {
    const projects = [buildProject({ id: 'locked' }), buildProject({ id: 'archived', status: 'archived' })];

    expect(findCurrentProject(projects, new Set(['locked']))).toBeUndefined();
  });
});

test.each([
  [{ lastStitchedAt: new Date(2027, 2, 1, 0, 5).getTime() }, 'Stitched today'],
  [{ lastStitchedAt: new Date(2027, 1, 28, 23, 55).getTime() }, 'Stitched yesterday'],
  [{ createdAt: new Date(2027, 0, 3).getTime() }, 'Added 3 Jan'],
  [{ completedAt: new Date(2026, 11, 24).getTime() }, 'Finished 24 Dec 2026'],
])('describes the activity %j as %j', (fields, expected) => {
  expect(describeLastActivity(buildProject(fields), '2027-03-01')).toBe(expected);
});

test.each([
  [0, 'Nothing on the go'],
  [3, 'Three on the go'],
  [12, '12 on the go'],
])('describes %i active projects as %j', (activeCount, expected) => {
  expect(describeActiveCount(activeCount)).toBe(expected);
});
