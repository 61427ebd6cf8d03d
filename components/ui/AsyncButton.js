import useAction from '../../hooks/useAction';
import Button from './Button';
import ErrorBanner from './ErrorBanner';

/** A button that shows the progress and the error of its async `onPress`. */
export default function AsyncButton({ onPress, ...buttonProps }) {
    const { run, isRunning, error } = useAction(onPress);
    return (
        <>
            <Button isLoading={isRunning} onPress={run} {...buttonProps} />
            <ErrorBanner error={error} />
        </>
    );
}
