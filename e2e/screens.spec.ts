import { SAMPLES } from '@iptv-player/provider';
import type { Page } from '@playwright/test';
import { expect, shot, test } from './support/fixtures';
import { addSource, button, field, openTab, text } from './support/steps';

const WORDS = {
  en: {
    tabs: ['Home', 'Live', 'Movies', 'Series', 'Radio', 'Search', 'Settings'],
    guide: 'Guide',
    sections: ['Languages', 'Hidden categories', 'Privacy', 'Account', 'Sources'],
    edit: 'Edit',
    advanced: 'Advanced',
  },
  tr: {
    tabs: ['Ana sayfa', 'Canlı', 'Filmler', 'Diziler', 'Radyo', 'Ara', 'Ayarlar'],
    guide: 'Yayın akışı',
    sections: ['Diller', 'Gizli kategoriler', 'Gizlilik', 'Hesap', 'Kaynaklar'],
    edit: 'Düzenle',
    advanced: 'Gelişmiş',
  },
};

const TOURS = [
  { kind: 'phone', language: 'en' },
  { kind: 'phone', language: 'tr', size: { width: 340, height: 640 } },
  { kind: 'tablet', language: 'en' },
  { kind: 'tablet', language: 'tr', size: { width: 1180, height: 820 } },
  { kind: 'tv', language: 'en' },
  { kind: 'tv', language: 'tr', size: { width: 960, height: 540 } },
] as const;

/** What is wrong with the screen for any user: a nameless control, a small target, a raw key. */
const flaws = (page: Page, touch: boolean) =>
  page.evaluate(byTouch => {
    const controls = [
      ...document.querySelectorAll<HTMLElement>(
        'button, input, textarea, [role=checkbox], [role=switch], [role=tab]',
      ),
    ].filter(control => control.checkVisibility());
    return [
      ...controls
        .filter(control => !control.ariaLabel)
        .map(control => `no name: ${control.outerHTML.slice(0, 80)}`),
      ...controls
        .filter(control => byTouch && control.offsetHeight < 44)
        .map(control => `too small: ${control.ariaLabel}`),
      ...(document.body.innerText.match(
        /\b(common|browse|sources|settings|privacy|account)\.\w+|\{\{/g,
      ) ?? []),
      ...(document.documentElement.scrollWidth > innerWidth ? ['wider than the screen'] : []),
    ];
  }, touch);

function looker(page: Page, tour: string, touch: boolean) {
  let step = 0;
  return async (name: string) => {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    expect(await flaws(page, touch), name).toEqual([]);
    await shot(page, `${tour}-${String(step++).padStart(2, '0')}-${name}`);
  };
}

for (const { kind, language, ...tour } of TOURS) {
  test(`every screen is sound on a ${kind} in ${language}`, async ({ openDevice, provider }) => {
    const page = await openDevice({ kind });
    if ('size' in tour) await page.setViewportSize(tour.size);
    const words = WORDS[language];
    const [home, live, movies, series, radio, search, settings] = words.tabs;
    const look = looker(page, `${kind}-${language}`, kind !== 'tv');
    const back = () => page.keyboard.press('Escape');

    await button(page, 'Continue as guest').waitFor();
    await look('welcome');
    await button(page, 'Continue as guest').click();
    await addSource(page, provider, 'xtream', 'My provider');
    if (language === 'tr') {
      await openTab(page, 'Settings');
      await button(page, 'Languages').click();
      await button(page, 'Language').click();
      await look('dialog');
      await page.getByRole('radio', { name: 'Türkçe' }).click();
      if (kind === 'phone') await back();
    }

    await openTab(page, live);
    await button(page, SAMPLES.channel.name).waitFor();
    await look('live');
    if (kind !== 'tv') {
      await button(page, words.guide).click();
      await page.getByTestId('now-line').waitFor();
      await look('guide');
      await back();
    }
    for (const [tab, title, name] of [
      [movies, SAMPLES.film.name, 'film'],
      [series, SAMPLES.show.name, 'show'],
    ]) {
      await openTab(page, tab);
      await button(page, title).waitFor();
      await look(`${name}s`);
      await button(page, title).click();
      await page.getByRole('checkbox').first().click();
      await look(name);
      await back();
    }
    await openTab(page, home);
    await text(page, SAMPLES.show.name).first().waitFor();
    await look('home');
    await openTab(page, radio);
    await look('radio');
    await openTab(page, search);
    await page.getByRole('textbox').fill('har');
    await button(page, SAMPLES.film.name).waitFor();
    await look('search');

    await openTab(page, settings);
    if (kind === 'phone') await look('settings');
    for (const [index, section] of words.sections.entries()) {
      await button(page, section).click();
      await look(WORDS.en.sections[index].toLowerCase().replace(' ', '-'));
      if (kind === 'phone' && index < words.sections.length - 1) await back();
    }
    await button(page, words.edit).click();
    await button(page, words.advanced).click();
    await look('form');
  });
}

for (const { kind, size } of [
  { kind: 'phone', size: { width: 340, height: 640 } },
  { kind: 'tv', size: { width: 960, height: 540 } },
] as const) {
  test(`the account screens are sound on a ${kind} in tr`, async ({ openDevice, backend }) => {
    const page = await openDevice({ kind, locale: 'tr-TR' });
    await page.setViewportSize(size);
    const look = looker(page, `account-${kind}-tr`, kind !== 'tv');
    const email = backend.newEmail();

    await button(page, 'E-posta ile giriş yap').waitFor();
    await look('welcome');
    if (kind === 'tv') {
      await button(page, 'Telefonla giriş yap').click();
      await look('pairing');
      await page.keyboard.press('Escape');
    }
    await button(page, 'E-posta ile giriş yap').click();
    await field(page, 'E-posta').fill(email);
    await look('email');
    await button(page, 'Kod gönder').click();
    await field(page, 'Kod').fill(await backend.codeFor(email));
    await look('code');
    await button(page, 'Giriş yap').click();

    await openTab(page, 'Ayarlar');
    await button(page, 'Destek').click();
    await look('support');
    await page.keyboard.press('Escape');
    await button(page, 'Hesap').click();
    await look('account');
    for (const [index, row] of ['Cihazlar', 'Hesabı sil'].entries()) {
      await button(page, row).click();
      await look(['devices', 'delete'][index]);
      await page.keyboard.press('Escape');
    }
  });
}
