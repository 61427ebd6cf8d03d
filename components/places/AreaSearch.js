import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalName } from '../../helpers/i18n';
import { searchAreas } from '../../helpers/location';
import useAsyncValue from '../../hooks/useAsyncValue';
import useLastDefined from '../../hooks/useLastDefined';
import TextBox from '../forms/TextBox';
import AppText from '../ui/AppText';
import InlineList from '../ui/InlineList';
import ListRow from '../ui/ListRow';
import ModalLayer from '../ui/ModalLayer';
import Screen from '../ui/Screen';
import ScrollBody from '../ui/ScrollBody';

export default function AreaSearch({ near, onSelect, onClose }) {
    const { t } = useTranslation();
    const [query, setQuery] = useState('');
    const { data, error, retry } = useAsyncValue(searchAreas, { query, near });
    const areas = useLastDefined(data);
    return (
        <ModalLayer label={t('places.search')} onClose={onClose}>
            <Screen title={t('places.search')} onBack={onClose}>
                <ScrollBody>
                    <TextBox
                        autoFocus
                        autoCorrect={false}
                        inputMode="search"
                        label={t('places.searchLabel')}
                        placeholder={t('places.searchLabel')}
                        value={query}
                        onChangeText={setQuery}
                    />
                    <InlineList
                        list={{ items: areas, error, retry }}
                        emptyMessage={t('places.noResults')}
                        renderItem={({ lat, lng, names, regionNames }) => (
                            <ListRow
                                icon="map-marker-outline"
                                label={getLocalName(names)}
                                hint={getLocalName(regionNames)}
                                onPress={() => onSelect({ lat, lng, areaNames: names })}
                            />
                        )}
                    />
                    <AppText variant="caption" colour="muted">
                        {t('places.credit')}
                    </AppText>
                </ScrollBody>
            </Screen>
        </ModalLayer>
    );
}
