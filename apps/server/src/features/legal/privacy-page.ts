import type { ServerSettings } from '../../infrastructure/context.ts';
import { renderEmailLink, type Page } from './page-layout.ts';

export function renderPrivacyPage({ contactEmail, glowMinUsers }: ServerSettings): Page {
  return {
    title: 'Privacy Policy',
    bodyHtml: `
      <p>Streetglow shows the streets people love and keeps your own doorstep off the map.
        <strong>There are no ads or trackers, and we don’t sell your data.</strong></p>

      <h2>Who sees what</h2>
      <dl>
        <dt>Only you</dt>
        <dd>Your e-mail address, hidden zones, complete routes, times, splits and totals.</dd>
        <dt>Your friends</dt>
        <dd>The routes you share, without the hidden parts, with their title, type, day and visible length.
          When you were last online. Your live location, only while you share it and never inside a hidden zone.</dd>
        <dt>The people you choose</dt>
        <dd>Each pin has its own audience: everyone, friends, selected friends or only you.
          A message goes to the person you write to.</dd>
        <dt>Everyone on Streetglow</dt>
        <dd>Your name, handle and profile photo. Activities set to Everyone, the default for a recording,
          add to the glow without your name or their hidden parts.
          A street glows only once at least ${glowMinUsers} different people have used it in 90 days.</dd>
      </dl>

      <h2>What we store, and why</h2>
      <ul>
        <li><strong>Your account:</strong> your e-mail address or Apple sign-in, profile and settings, so you can sign in on any phone.</li>
        <li><strong>Activities:</strong> the precise location, time, elevation and steps of what you record or import.
          Recording continues with the screen off until you finish. Steps help tell a run from a drive.
          We keep the whole route, hidden parts included, so a new phone can restore it.</li>
        <li><strong>Hidden zones:</strong> their position and size, to cut them from the routes you share.</li>
        <li><strong>Pins and photos:</strong> the text, place and picture. A photo’s location and camera details are removed.</li>
        <li><strong>People:</strong> friends, requests, blocks, reports and messages. Messages aren’t end-to-end encrypted.
          A report keeps a copy of the reported text, which a moderator reads.</li>
        <li><strong>Live location:</strong> only your latest position. It’s removed when you stop sharing, or about five minutes after the last update.</li>
        <li><strong>Technical data:</strong> a notification token for your phone, and a scrambled form of your IP address to limit abuse.
          Our logs hold no locations, searches or messages.</li>
      </ul>
      <p>The map area you view, your searches and the start of a suggested loop reach our server so it can answer.
        They aren’t saved to your account.</p>

      <h2>Other companies</h2>
      <ul>
        <li><strong>Maps</strong> come from Apple on iPhone and Google on Android. They see the area you view, under their own privacy policies.</li>
        <li><strong>Notifications</strong> pass through Apple or Google. They name the sender and never hold a message’s text or a location.</li>
        <li><strong>Apple</strong> knows that you use Streetglow if you sign in with Apple.</li>
        <li><strong>Our hosting and e-mail providers</strong> store data and deliver sign-in codes for us.</li>
      </ul>

      <h2>Your choices</h2>
      <dl>
        <dt>Take your data with you</dt>
        <dd>In the app, open Account, then Export my data.</dd>
        <dt>Change your mind</dt>
        <dd>Edit or delete any activity or pin. Turn off location, motion, camera or notifications in your phone’s settings.</dd>
        <dt>Delete everything</dt>
        <dd>We keep your data until you delete it, in the app or <a href="delete-account">on the web</a>.
          Your account disappears at once, its share of the glow within a day, and all of its data within 30 days.
          Only an anonymous marker stays for a year, so your other phones know to erase their copy.</dd>
      </dl>

      <h2>Contact</h2>
      <p>For any question or request about your data, write to ${renderEmailLink(contactEmail)}.</p>`,
  };
}
