import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '../../components/FormTextField';
import { createTextSchema } from '../../utils/textSchema';

const MAX_REASON_LENGTH = 200;

/** A form whose only value is the `reason` for a rejection or a release. */
export function useReasonForm({ defaultReason = '', isRequired = false }) {
  const schema = z.object({
    reason: createTextSchema({ maxLength: MAX_REASON_LENGTH, isRequired }),
  });
  return useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { reason: defaultReason },
  });
}

/** The field of a `useReasonForm`. */
export function ReasonField(props) {
  return <FormTextField multiline name="reason" maxLength={MAX_REASON_LENGTH} {...props} />;
}
