import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopilotStep, walkthroughable } from 'react-native-copilot';

const STOP_NAMES = ['Home', 'Browse', 'Chats', 'Profile'];
const MeasuredView = walkthroughable(View);

/** Marks `children` as what the tour highlights for the tab `name`. */
export default function TourStop({ name, style, children }) {
    const { t } = useTranslation();
    return (
        <CopilotStep
            name={name}
            order={STOP_NAMES.indexOf(name) + 1}
            text={t(`tour.stops.${name}`)}
        >
            <MeasuredView collapsable={false} style={style}>
                {children}
            </MeasuredView>
        </CopilotStep>
    );
}
