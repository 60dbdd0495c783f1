import { Truck } from 'lucide-react';

export function Brand() {
  return (
    <div className="brand">
      <span className="brand-tile">
        <Truck size={20} />
      </span>
      Freight Driver
    </div>
  );
}
