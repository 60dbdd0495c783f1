import { BarePage } from '../../components/auth/BarePage';
import { Logo } from '../../components/auth/Welcome';
import { Skeleton } from '../../components/feedback';

export function StartingScreen() {
  return (
    <BarePage centred>
      <Skeleton>
        <Logo size={96} />
      </Skeleton>
    </BarePage>
  );
}
