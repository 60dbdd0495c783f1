import { config } from '../../config';
import { t } from '../../content';
import { links } from '../../device/links';
import { Button } from '../base';
import { toast } from '../feedback';

export const tellIfNotOpened = (isOpened) =>
  isOpened || toast(t('account.noBrowser'), { tone: 'error' });

export const openPolicy = () => links.openPage(`${config.apiUrl}/privacy`).then(tellIfNotOpened);

export const PolicyLink = ({ style }) => (
  <Button
    variant="link"
    role="link"
    title={t('account.policy')}
    style={style}
    onPress={openPolicy}
  />
);
