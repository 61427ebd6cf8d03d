import { useEffect, useEffectEvent } from 'react';
import { RequestError } from '../functions/domain/RequestError';
import { fetchInterruptedPhotos, pickPhotos, preparePhoto } from '../helpers/photos';
import useAction from './useAction';

/** Picks up to `freeCount` photos and passes each to `onPhoto` as a prepared attachment. */
export default function usePhotoPicker(freeCount, onPhoto) {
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
    const pickAction = useAction(async (source) =>
        importAction.run(await pickPhotos(source, freeCount)),
    );

    const restorePhotos = useEffectEvent((assets) => assets.length > 0 && importAction.run(assets));
    useEffect(() => {
        fetchInterruptedPhotos().then((assets) => restorePhotos(assets));
    }, []);

    return {
        pick: pickAction.run,
        isPreparing: importAction.isRunning,
        error: pickAction.error ?? importAction.error,
    };
}
