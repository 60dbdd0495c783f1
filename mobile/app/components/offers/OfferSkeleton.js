import { StyleSheet, View } from 'react-native';
import { space } from '../../design-system';
import { Card, Divider } from '../base';
import { Bone, Skeleton } from '../feedback';

const Line = ({ left, right, height }) => (
  <View style={styles.line}>
    <Bone width={left} height={height} />
    <Bone width={right} height={height} />
  </View>
);

export function OfferSkeleton({ count = 4 }) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Line left="45%" right="30%" height={18} />
          <Line left="35%" right="20%" height={18} />
          <Divider />
          <Line left="55%" right="25%" height={14} />
          <Line left="40%" right="35%" height={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
});
