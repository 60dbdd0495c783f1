import { ChevronLeft } from 'lucide-react';
import { Link } from 'wouter';

/** `back` is `{href, label}`. */
export function Page({ title, badge, back, actions, children }) {
  return (
    <>
      <title>{`${title} · Freight operations`}</title>
      <header className="page-header">
        <div>
          {back && (
            <Link href={back.href} className="back">
              <ChevronLeft size={16} />
              {back.label}
            </Link>
          )}
          <div className="row">
            <h1>{title}</h1>
            {badge}
          </div>
        </div>
        <div className="row">{actions}</div>
      </header>
      {children}
    </>
  );
}

export function Card({ title, children }) {
  return (
    <section className="card stack" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** Label and value pairs. A pair with no value is left out. */
export function Facts({ facts }) {
  return (
    <dl className="facts">
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}

export const PhoneLink = ({ phone }) => <a href={`tel:${phone}`}>{phone}</a>;
