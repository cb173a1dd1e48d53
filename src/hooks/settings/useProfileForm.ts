import {
  initialsSchema,
  profileSchema,
  rankSchema,
  type Profile,
} from '@bladetime/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

const upperCaseTextSchema = z.string().trim().toUpperCase();

const profileFormSchema = z.object({
  initials: upperCaseTextSchema.pipe(initialsSchema.min(1)),
  rank: upperCaseTextSchema.transform(rank => rank || null).pipe(rankSchema),
  role: profileSchema.shape.role,
  periodStartMonth: z
    .number()
    .nullable()
    .pipe(profileSchema.shape.periodStartMonth),
});

export type ProfileControl = ReturnType<typeof useProfileForm>['control'];

export function useProfileForm(profile?: Profile) {
  return useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      initials: profile?.initials ?? '',
      rank: profile?.rank ?? '',
      role: profile?.role ?? 'aviator',
      // No default: a wrong month would count period minimums over the wrong dates.
      periodStartMonth: profile?.periodStartMonth ?? null,
    },
  });
}
