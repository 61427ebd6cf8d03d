import { getLocalName } from '../../helpers/i18n';
import { listAreasInBounds } from '../../helpers/location';
import { getBounds, layOutLabels } from '../../helpers/mapViewport';
import useAppTheme from '../../hooks/useAppTheme';
import useAsyncValue from '../../hooks/useAsyncValue';
import useLastDefined from '../../hooks/useLastDefined';
import AppText from '../ui/AppText';

const CANDIDATE_COUNT = 60;
const LABEL_WIDTH = 120;

export default function AreaLabels({ viewport, markers }) {
    const { tw } = useAppTheme();
    const { data } = useAsyncValue(listAreasInBounds, {
        bounds: getBounds(viewport),
        limit: CANDIDATE_COUNT,
    });
    const areas = useLastDefined(data) ?? [];
    return layOutLabels(viewport, areas, markers).map(({ area, x, y }) => (
        <AppText
            key={area.id}
            aria-hidden
            variant="micro"
            colour="muted"
            numberOfLines={1}
            style={[
                tw`absolute text-center`,
                { left: x - LABEL_WIDTH / 2, top: y + 6, width: LABEL_WIDTH },
            ]}
        >
            {getLocalName(area.names)}
        </AppText>
    ));
}
