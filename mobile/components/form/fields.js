// The kit's controls, each bound to a `name` in a form from `useSaveForm`.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCategories } from '../../hooks/useCatalog';
import {
    AmountInput,
    Chip,
    ChipGroup,
    ChoiceChips,
    CurrencyPicker,
    Fill,
    Input,
    Labelled,
    Row,
    SwitchRow,
} from '../ui';

export function useField(form, name) {
    const { field, fieldState } = useController({ control: form.control, name });
    // A problem with one item of a list is shown on the list.
    const error = Array.isArray(fieldState.error)
        ? fieldState.error.find(Boolean)
        : fieldState.error;
    return {
        value: field.value,
        onChange: field.onChange,
        inputRef: field.ref,
        problem: error?.message,
    };
}

export function TextField({ form, name, ...props }) {
    const { value, onChange, inputRef, problem } = useField(form, name);
    return (
        <Input
            ref={inputRef}
            value={value ?? ''}
            onChangeText={onChange}
            problem={problem}
            {...props}
        />
    );
}

export function AmountField({ form, name, ...props }) {
    const { inputRef, ...field } = useField(form, name);
    return <AmountInput ref={inputRef} {...field} {...props} />;
}

export function AmountRangeFields({ form, minName, minLabel, maxName, maxLabel }) {
    return (
        <Row alignsTop gap="md">
            <Fill>
                <AmountField form={form} name={minName} label={minLabel} />
            </Fill>
            <Fill>
                <AmountField form={form} name={maxName} label={maxLabel} />
            </Fill>
        </Row>
    );
}

/** Holds a number or null. Anything else stays as typed, for the schema to refuse. */
export function WholeNumberField({ form, name, ...props }) {
    const { value, onChange, inputRef, problem } = useField(form, name);
    function handleTyping(typed) {
        const digits = typed.trim();
        if (digits === '') onChange(null);
        else onChange(/^\d{1,9}$/.test(digits) ? Number(digits) : typed);
    }
    const shownProblem = problem && typeof value === 'string' ? 'WHOLE_NUMBER' : problem;
    return (
        <Input
            ref={inputRef}
            inputMode="numeric"
            value={String(value ?? '')}
            onChangeText={handleTyping}
            problem={shownProblem}
            {...props}
        />
    );
}

export function ChoiceField({ form, name, label, hint, options }) {
    const { value, onChange, problem } = useField(form, name);
    return (
        <Labelled label={label} hint={hint} problem={problem}>
            <ChoiceChips label={label} options={options} value={value} onChange={onChange} />
        </Labelled>
    );
}

export function CategoryField(props) {
    const { categories } = useCategories();
    return (
        <ChoiceField
            options={categories.map(({ key, ...chip }) => ({ value: key, ...chip }))}
            {...props}
        />
    );
}

export function CategoriesField({ form, name, label, hint }) {
    const { value = [], onChange, problem } = useField(form, name);
    const { categories } = useCategories();
    const toggle = (key) =>
        onChange(value.includes(key) ? value.filter((other) => other !== key) : [...value, key]);
    return (
        <Labelled label={label} hint={hint} problem={problem}>
            <ChipGroup role="group" aria-label={label}>
                {categories.map(({ key, ...chip }) => (
                    <Chip
                        key={key}
                        role="checkbox"
                        isSelected={value.includes(key)}
                        onPress={() => toggle(key)}
                        {...chip}
                    />
                ))}
            </ChipGroup>
        </Labelled>
    );
}

export function CurrencyField({ form, name = 'currency' }) {
    const { t } = useTranslation();
    const { value, onChange, problem } = useField(form, name);
    return (
        <Labelled label={t('form.currency')} problem={problem}>
            <CurrencyPicker value={value} onChange={onChange} />
        </Labelled>
    );
}

export function SwitchField({ form, name, ...props }) {
    const { value, onChange } = useField(form, name);
    return <SwitchRow value={value} onChange={onChange} {...props} />;
}
