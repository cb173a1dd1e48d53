import type {Repositories} from './repositories/types';
import type {PasswordHasher} from './security/passwordHasher';

export interface Dependencies {
  repositories: Repositories;
  passwordHasher: PasswordHasher;
  clock: {getNow(): Date};
}
