import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '../../hooks/useCatalog';
import { useUser } from '../../stores/session';
import { Chip, ChoiceChips } from './Chip';
import { SearchInput } from './Input';
import { Sheet } from './Sheet';
import { styles } from './styles/CurrencyPicker.styles';
import { Text } from './Text';

const COMMON = ['KES', 'TZS', 'UGX', 'RWF', 'CDF', 'XAF', 'XOF', 'EUR', 'USD'];

function CurrencySheet({ value, onChange, onClose }) {
    const { t } = useTranslation();
    const { localCurrency } = useUser();
    const { rates } = useCatalog();
    const [typed, setTyped] = useState('');
    const options = [...new Set([localCurrency, value, ...COMMON, ...Object.keys(rates.perUsd)])]
        .filter((code) => code.includes(typed.trim().toUpperCase()))
        .map((code) => ({ value: code, label: code }));
    return (
        <Sheet isTall title={t('form.currency')} onClose={onClose}>
            <SearchInput label={t('form.findCurrency')} value={typed} onChangeText={setTyped} />
            {options.length === 0 && <Text>{t('form.noCurrency')}</Text>}
            <ChoiceChips
                label={t('form.currency')}
                options={options}
                value={value}
                onChange={onChange}
            />
        </Sheet>
    );
}

export function CurrencyPicker({ value, onChange }) {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    function choose(code) {
        setOpen(false);
        onChange(code);
    }
    return (
        <>
            <Chip
                label={`${t('form.currency')}: ${value}`}
                text={value}
                trailingIcon="chevron-down"
                style={styles.opener}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <CurrencySheet value={value} onChange={choose} onClose={() => setOpen(false)} />
            )}
        </>
    );
}
