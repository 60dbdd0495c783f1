import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, Fact, Section } from '../../components/base';
import { t } from '../../content';
import { space, tones } from '../../design-system';
import { useOnline } from '../../hooks/useCore';
import { isPinned } from '../../services/kernel/media/slice';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';

function Readiness({ pages }) {
  const isOnline = useOnline();
  const saved = useSelector(
    (state) => pages.filter((page) => isPinned(state, page.mediaId)).length,
  );
  return saved === pages.length ? (
    <Fact icon={CircleCheck} color={tones.success.text}>
      {t('stops.saved')}
    </Fact>
  ) : (
    <Fact icon={Clock} color={tones.warning.text}>
      {isOnline ? t('stops.saving', { saved, total: pages.length }) : t('stops.notSaved')}
    </Fact>
  );
}

export function Manifest({ trip: { manifestPages: pages = [], offer }, isDriver }) {
  if (pages.length === 0) return null;
  const { manifestNumber: number } = offer;
  return (
    <Section title={number ? t('stops.numberedManifest', { number }) : t('stops.manifest')}>
      <Card>
        <View style={styles.pages}>
          {pages.map(({ mediaId }, index) => (
            <PhotoThumbnail
              key={mediaId}
              hidesUpload
              mediaId={mediaId}
              size={72}
              label={t('stops.page', { page: index + 1, total: pages.length })}
              caption={number}
            />
          ))}
        </View>
        {isDriver && <Readiness pages={pages} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
