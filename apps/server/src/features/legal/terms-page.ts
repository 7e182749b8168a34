import type { ServerSettings } from '../../infrastructure/context.ts';
import { renderEmailLink, type Page } from './page-layout.ts';

export function renderTermsPage({ contactEmail }: ServerSettings): Page {
  return {
    title: 'Terms of Use',
    bodyHtml: `
      <p>By using Streetglow you accept these terms and the <a href="privacy">Privacy Policy</a>.
        You must be at least 13, and old enough to agree to them where you live.</p>

      <h2>Community rules</h2>
      <p><strong>We have no tolerance for objectionable content or abusive users.</strong>
        These rules cover pins, photos, messages, titles and profiles.</p>
      <dl>
        <dt>Respect people</dt>
        <dd>No harassment, bullying, threats, stalking or hate speech.</dd>
        <dt>Keep it decent</dt>
        <dd>Nothing sexually explicit, violent or illegal, and nothing that exploits or endangers children.</dd>
        <dt>Protect others’ privacy</dt>
        <dd>Don’t share someone’s home, location or picture without their consent, or try to work out what they’ve hidden.</dd>
        <dt>Be genuine</dt>
        <dd>No spam, scams, impersonation or faked activities. Post only what you have the right to share.</dd>
      </dl>

      <h2>Reporting and blocking</h2>
      <p>You can report any pin, message or person in the app, and block anyone.
        We review reports within 24 hours, remove what breaks the rules and may suspend the account behind it.</p>

      <h2>Your content</h2>
      <p>What you record and post stays yours. You allow us to store it, show it to the audience you choose,
        and add activities set to Everyone to the anonymous glow. That permission ends when you delete it.</p>

      <h2>Stay safe out there</h2>
      <p>A glowing street is popular, which doesn’t make it safe or open. Suggested loops and measurements can be wrong,
        so watch your surroundings and follow signs. Live location isn’t an emergency service, and Streetglow gives no medical advice.</p>

      <h2>The service</h2>
      <p>Streetglow is provided as it is, and may change or be unavailable at times. As far as the law allows,
        we aren’t liable for loss that comes from using it. Your rights as a consumer are unaffected.
        You can leave at any time by <a href="delete-account">deleting your account</a>.</p>

      <h2>Contact</h2>
      <p>To report abuse, appeal a decision or ask a question, write to ${renderEmailLink(contactEmail)}.</p>`,
  };
}
