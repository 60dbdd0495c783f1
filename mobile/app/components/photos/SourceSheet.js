import Camera from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Signature from 'lucide-react-native/icons/signature';
import { t } from '../../content';
import { links } from '../../device/links';
import { Button, MenuRow, RowsCard } from '../base';
import { Notice, Sheet } from '../feedback';

const ICONS = { camera: Camera, gallery: Images, signature: Signature };
const DENIALS = ['cameraDenied', 'galleryDenied'];

function Problem({ code }) {
  const isDenial = DENIALS.includes(code);
  const help = t(`photos.problems.${code}.help`);
  return (
    <Notice
      tone="error"
      icon={CircleAlert}
      title={t(`photos.problems.${code}.title`)}
      message={isDenial && !links.canOpenSettings ? `${help} ${t('photos.browserSettings')}` : help}
    />
  );
}

/** Asks where the photo comes from. After a `problem` it says what went wrong, and asks again. */
export function SourceSheet({ sources, problem, onChoose, ...sheet }) {
  return (
    <Sheet title={t('photos.add')} {...sheet}>
      {problem && <Problem code={problem} />}
      <RowsCard>
        {sources.map((source) => (
          <MenuRow
            key={source}
            icon={ICONS[source]}
            title={t(`photos.sources.${source}`)}
            onPress={() => onChoose(source)}
          />
        ))}
      </RowsCard>
      {DENIALS.includes(problem) && links.canOpenSettings && (
        <Button
          variant="secondary"
          icon={Settings}
          title={t('common.openSettings')}
          onPress={links.openSettings}
        />
      )}
    </Sheet>
  );
}
