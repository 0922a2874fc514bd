import HiddenGlyph from 'lucide-static/icons/eye-off.svg';
import LanguagesGlyph from 'lucide-static/icons/languages.svg';
import PrivacyGlyph from 'lucide-static/icons/shield-check.svg';
import AccountGlyph from 'lucide-static/icons/user.svg';
import type { FC } from 'react';
import { AccountSection } from '@components/Account/AccountSection';
import { PrivacySection } from '@components/PrivacySection';
import { HiddenSection } from '@components/Settings/HiddenSection';
import { LanguagesSection } from '@components/Settings/LanguagesSection';
import type { Glyph } from '@components/Typography/Icon';
import type { SectionName } from '@navigations/types';

/** Each section fills the space that it is given and scrolls by itself. */
export const sections: Record<SectionName, { glyph: Glyph; Content: FC }> = {
  languages: { glyph: LanguagesGlyph, Content: LanguagesSection },
  hidden: { glyph: HiddenGlyph, Content: HiddenSection },
  privacy: { glyph: PrivacyGlyph, Content: PrivacySection },
  account: { glyph: AccountGlyph, Content: AccountSection },
};

export const SECTION_NAMES = Object.keys(sections) as SectionName[];
