import { codeFormSchema } from '../functions/domain/formSchemas';
import useSchemaForm from './useSchemaForm';

/** A form with one field for a one-time code, which is passed to `verifyCode`. */
export default function useCodeForm(verifyCode) {
    return useSchemaForm({
        schema: codeFormSchema,
        defaultValues: { code: '' },
        onSubmit: ({ code }) => verifyCode(code),
    });
}
