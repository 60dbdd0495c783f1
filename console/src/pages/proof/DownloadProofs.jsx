import { PROOF_COPIES } from '@freight/domain/proof';
import { regionDate } from '@freight/domain/region';
import { archiveSchema, periodSchema } from '@freight/domain/schemas/proof';
import { LANGUAGES } from '@freight/domain/text/translate';
import { FolderDown } from 'lucide-react';
import { useEffect, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import useSWR from 'swr';
import { saveFrom } from '../../api/saveFile';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Form, SelectField, TextField } from '../../components/Form';
import { Notice } from '../../components/Notice';
import { useConsole } from '../../hooks/useConsole';
import { useServerForm } from '../../hooks/useServerForm';
import { useTexts } from '../../hooks/useTexts';
import { texts } from './texts';

/** Offers the shippers that have deliveries on the chosen days. */
function ShipperField() {
  const t = useTexts(texts);
  const { format } = useConsole();
  const { setValue } = useFormContext();
  const { shipper, copy, ...values } = useWatch();
  const period = periodSchema.safeParse(values).data;
  const url = period ? `/ops/proofs?${new URLSearchParams(period)}` : null;
  const { data, error } = useSWR(url, { keepPreviousData: true });
  const shippers = new Map(data?.items.map((item) => [item.shipper, item]));
  const chosen = shippers.get(shipper);
  const count = copy === 'customer' && chosen?.withHeldPhotos;

  useEffect(() => {
    if (data) setValue('shipper', chosen?.shipper ?? '');
  }, [data, chosen, setValue]);

  return (
    <>
      <SelectField
        name="shipper"
        label={format.term('shipperName')}
        hint={data?.items.length === 0 ? t('archive.none') : error?.message}
        options={[...shippers.keys()]}
        nameOf={(name) => `${name} (${shippers.get(name).proofs})`}
      />
      {count > 0 && <Notice tone="warning">{t('archive.held', { count })}</Notice>}
    </>
  );
}

function ArchiveDialog({ onClose }) {
  const t = useTexts(texts);
  const { session, region, format } = useConsole();
  const [initialValues] = useState(() => {
    const to = regionDate(Date.now(), region);
    return {
      from: `${to.slice(0, 8)}01`,
      to,
      shipper: '',
      copy: 'customer',
      language: format.language,
    };
  });
  const serverForm = useServerForm({
    schema: archiveSchema,
    initialValues,
    draftName: 'proofs',
    // The browser takes the download itself, so that the ZIP goes to the disk as it comes.
    save: async (values) => saveFrom((await session.send('POST', '/ops/proofs', values)).url),
    onSaved: onClose,
  });

  return (
    <Dialog title={t('archive.title')} onClose={onClose}>
      <Form serverForm={serverForm} submitLabel={t('archive.submit')} onLeave={onClose}>
        <div className="fields">
          <TextField name="from" label={t('archive.from')} type="date" />
          <TextField name="to" label={t('archive.to')} type="date" />
        </div>
        <ShipperField />
        <div className="fields">
          <SelectField
            name="copy"
            label={t('archive.copy')}
            options={PROOF_COPIES}
            nameOf={(copy) => format.label('proofCopy', copy)}
          />
          <SelectField
            name="language"
            label={t('archive.language')}
            options={LANGUAGES}
            nameOf={(language) => (language === 'es' ? t('archive.spanish') : t('archive.english'))}
          />
        </div>
        <p className="muted small">{t('copiesHelp')}</p>
      </Form>
    </Dialog>
  );
}

export function DownloadProofs() {
  const t = useTexts(texts);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button icon={FolderDown} onClick={() => setOpen(true)}>
        {t('archive.title')}
      </Button>
      {isOpen && <ArchiveDialog onClose={() => setOpen(false)} />}
    </>
  );
}
