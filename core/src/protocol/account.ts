import {z} from 'zod';

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);
const existingPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const registerRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});
export const loginRequestSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
});
export const recoverRequestSchema = z.object({
  email: emailSchema,
  recoveryCode: z.string().trim().min(1).max(100),
  newPassword: newPasswordSchema,
});
export const changePasswordRequestSchema = z.object({
  password: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
export const passwordConfirmationSchema = z.object({
  password: existingPasswordSchema,
});

export const sessionSchema = z.object({token: z.string(), userId: z.string()});
export const recoveryCodeResponseSchema = z.object({recoveryCode: z.string()});
export const sessionWithRecoveryCodeSchema = sessionSchema.extend(
  recoveryCodeResponseSchema.shape,
);

export type RegisterRequest = z.infer<typeof registerRequestSchema>;
export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type RecoverRequest = z.infer<typeof recoverRequestSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type PasswordConfirmation = z.infer<typeof passwordConfirmationSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SessionWithRecoveryCode = z.infer<
  typeof sessionWithRecoveryCodeSchema
>;
