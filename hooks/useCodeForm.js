import { z } from 'zod';
import { oneTimeCodeSchema } from '../functions/domain/oneTimeCode';
import useSchemaForm from './useSchemaForm';

const codeFormSchema = z.object({ code: oneTimeCodeSchema });

/** A form with one field for a one-time code, which is passed to `verifyCode`. */
export default function useCodeForm(verifyCode) {
    return useSchemaForm({
        schema: codeFormSchema,
        defaultValues: { code: '' },
        onSubmit: ({ code }) => verifyCode(code),
    });
}
