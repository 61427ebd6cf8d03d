import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import DiscardDialog from './DiscardDialog';

/** Asks before a back button or gesture discards what was typed into `form`. */
export default function UnsavedChangesGuard({ form }) {
    const navigation = useNavigation();
    const { isDirty } = useFormState({ control: form.control });
    const [blockedAction, setBlockedAction] = useState(null);
    usePreventRemove(isDirty, ({ data: { action } }) =>
        form.getIsSaving() ? navigation.dispatch(action) : setBlockedAction(action),
    );
    if (!blockedAction) {
        return null;
    }
    return (
        <DiscardDialog
            onConfirm={() => navigation.dispatch(blockedAction)}
            onClose={() => setBlockedAction(null)}
        />
    );
}
