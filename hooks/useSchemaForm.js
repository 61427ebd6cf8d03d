import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm } from 'react-hook-form';
import useAction from './useAction';

/**
 * A react-hook-form form validated by a zod `schema`. It adds `submit`, which passes the parsed
 * values to `onSubmit`, and that call's `isSaving` and `submitError`. `toInput` maps the
 * form's values to the schema's input.
 */
export default function useSchemaForm({
    schema,
    toInput = (values) => values,
    defaultValues,
    onSubmit,
}) {
    const form = useForm({
        resolver: (values, context, options) =>
            standardSchemaResolver(schema)(toInput(values), context, options),
        defaultValues,
    });
    const { run, isRunning, getIsRunning, error } = useAction(onSubmit);
    return {
        ...form,
        submit: () => form.handleSubmit((values) => run(values))(),
        isSaving: isRunning,
        getIsSaving: getIsRunning,
        submitError: error,
    };
}
