import {z} from 'zod';

/** The timestamp of a user's latest write, in microseconds; 0 before the first. */
export const cursorSchema = z.int().min(0);
