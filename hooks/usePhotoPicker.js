import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { RequestError } from '../functions/domain/RequestError';
import { fetchInterruptedPhotos, pickPhotos, preparePhoto } from '../helpers/photos';
import { usePhotoRequest } from '../stores/photoRequest';
import useAction from './useAction';

/** Picks up to `freeCount` photos and passes each to `onPhoto` as a prepared attachment. */
export default function usePhotoPicker(freeCount, onPhoto) {
    const { name, params } = useRoute();
    const screenId = [name, ...Object.values(params ?? {}).sort()].join('/');
    // One refused file does not lose the others; the first refusal is reported at the end.
    const importAction = useAction(async (assets) => {
        const errors = assets.length > freeCount ? [new RequestError('tooManyImages')] : [];
        for (const asset of assets.slice(0, freeCount)) {
            await preparePhoto(asset).then(onPhoto, (error) => errors.push(error));
        }
        if (errors.length > 0) {
            throw errors[0];
        }
    });
    const pickAction = useAction(async (source) => {
        usePhotoRequest.setState({ screenId });
        await importAction.run(await pickPhotos(source, freeCount));
    });

    // A chat sends a photo at once, so only the screen that asked for it may restore it.
    const restoreAction = useAction(async () => importAction.run(await fetchInterruptedPhotos()));
    const restorePhotos = useEffectEvent(() => restoreAction.run());
    useEffect(() => {
        if (usePhotoRequest.getState().screenId === screenId) {
            restorePhotos();
        }
    }, [screenId]);

    return {
        pick: pickAction.run,
        isPreparing: importAction.isRunning,
        error: pickAction.error ?? importAction.error ?? restoreAction.error,
    };
}
