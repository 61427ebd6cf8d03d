import { useWatch } from 'react-hook-form';
import { profileSchema } from '../functions/domain/profileSchema';
import { getHomeLocation, saveProfile } from '../helpers/account';
import { getUploadedUrls, toAttachment } from '../helpers/attachments';
import { enablePush } from '../helpers/push';
import { assertCanChangeSettings, assertCanWrite, useSession } from '../stores/session';
import { useIsUploading } from '../stores/uploads';
import useSchemaForm from './useSchemaForm';

export default function useProfileForm(onSaved) {
    const { userId, profile, account } = useSession();
    const form = useSchemaForm({
        schema: profileSchema.loose(),
        defaultValues: {
            name: profile.name,
            skills: profile.skills,
            home: getHomeLocation(account),
            photos: profile.photoUrl ? [toAttachment(profile.photoUrl)] : [],
        },
        async onSubmit({ photos, ...fields }) {
            assertCanWrite();
            assertCanChangeSettings();
            await saveProfile(userId, { ...fields, photoUrl: getUploadedUrls(photos)[0] ?? null });
            if (fields.skills.length > 0) {
                enablePush(userId);
            }
            onSaved?.();
        },
    });
    const isUploading = useIsUploading(useWatch({ control: form.control, name: 'photos' }));
    return { ...form, isUploading };
}
