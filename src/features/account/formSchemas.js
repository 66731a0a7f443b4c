import {z} from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_DISPLAY_NAME_LENGTH = 60;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .pipe(
    z.email({
      pattern: z.regexes.unicodeEmail,
      error: 'Enter an address like name@company.com.',
    }),
  );

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const profileSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'Enter the name that colleagues will see.')
    .max(
      MAX_DISPLAY_NAME_LENGTH,
      `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
    ),
});

export const newAccountSchema = profileSchema.extend({
  email: emailSchema,
  password: z
    .string()
    .min(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
});

export const passwordResetSchema = z.object({email: emailSchema});
