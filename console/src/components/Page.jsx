import { ChevronLeft } from 'lucide-react';
import { Link } from 'wouter';
import { useConsole } from '../hooks/useConsole';
import { useTexts } from '../hooks/useTexts';
import { useWayBack } from '../hooks/useView';
import { texts } from './texts';

function BackLink({ href, label }) {
  return (
    <Link href={useWayBack(href)} className="back">
      <ChevronLeft size={16} />
      {label}
    </Link>
  );
}

/** `back` is `{href, label}`. */
export function Page({ title, badge, back, actions, children }) {
  const t = useTexts(texts);
  return (
    <>
      <title>{t('tabTitle', { title })}</title>
      <header className="page-header">
        <div>
          {back && <BackLink {...back} />}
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

export function PhoneLink({ phone }) {
  const { format } = useConsole();
  return (
    <a href={`tel:${phone}`} className="unbroken">
      {format.phone(phone)}
    </a>
  );
}
