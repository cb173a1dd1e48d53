import {z} from 'zod';
import {recordChangeSchema} from './recordChange';

it('uses no construct that makes z.compile fall back to the slower parser', () => {
  expect(() =>
    z.compile(recordChangeSchema.unwrap(), {strict: true}),
  ).not.toThrow();
});
