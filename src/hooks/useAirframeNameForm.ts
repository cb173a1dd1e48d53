import {airframeNameSchema, formatAirframeName} from '@bladetime/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

const airframeFormSchema = z.object({
  name: z.string().transform(formatAirframeName).pipe(airframeNameSchema),
});

export function useAirframeNameForm(name = '') {
  return useForm({
    resolver: zodResolver(airframeFormSchema),
    defaultValues: {name},
  });
}
