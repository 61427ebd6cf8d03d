import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';

/** A button that asks first. `textKey` is a locale group with label, title, message and confirm. */
export default function ConfirmButton({
    textKey,
    values,
    onConfirm,
    Trigger = Button,
    ...buttonProps
}) {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <Trigger
                label={t(`${textKey}.label`, values)}
                onPress={() => setIsAsking(true)}
                {...buttonProps}
            />
            {isAsking && (
                <ConfirmDialog
                    title={t(`${textKey}.title`, values)}
                    message={t(`${textKey}.message`, values)}
                    confirmLabel={t(`${textKey}.confirm`, values)}
                    isDestructive={buttonProps.variant === 'danger'}
                    onConfirm={onConfirm}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </>
    );
}
