import Calendar from 'lucide-react-native/icons/calendar';
import Disc from 'lucide-react-native/icons/disc-3';
import Droplets from 'lucide-react-native/icons/droplets';
import Fuel from 'lucide-react-native/icons/fuel';
import Tag from 'lucide-react-native/icons/tag';
import Wrench from 'lucide-react-native/icons/wrench';
import { t } from '../../content';
import { formatDate } from '../../content/format';
import { Card, CardHeading, Divider, Fact, Facts } from '../base';

const ICONS = { fuel: Fuel, tyres: Disc, lubricants: Droplets, parts: Wrench };

export function BenefitCard({ benefit, onPress }) {
  const { category, discountText, partnerName, validUntil } = benefit;
  return (
    <Card testID="benefit" onPress={onPress}>
      <CardHeading
        icon={ICONS[category] ?? Tag}
        title={discountText}
        subtitle={partnerName}
        opens
      />
      <Divider />
      <Facts>
        <Fact icon={Tag}>
          {t(`labels.benefitCategory.${category}`, { defaultValue: category })}
        </Fact>
        <Fact icon={Calendar}>{t('benefits.validUntil', { date: formatDate(validUntil) })}</Fact>
      </Facts>
    </Card>
  );
}
