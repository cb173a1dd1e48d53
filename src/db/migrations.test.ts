import {migrateValues} from './migrations';

const migrations = [
  values => ({value: `${values.value}-v2`}),
  values => ({value: `${values.value}-v3`}),
];

describe('migrateValues', () => {
  it('applies every later migration in order', () => {
    expect(
      migrateValues({formatVersion: '1', value: 'v1'}, migrations),
    ).toEqual({formatVersion: '3', value: 'v1-v2-v3'});
  });

  it('returns no values at the latest version', () => {
    expect(
      migrateValues({formatVersion: '3', value: 'v3'}, migrations),
    ).toEqual({});
  });

  it('throws when formatVersion is missing', () => {
    expect(() => migrateValues({value: 'v1'}, migrations)).toThrow(
      'formatVersion must be a positive integer',
    );
  });
});
