import {
  APP_NAME,
  APP_SCHEME,
  HANGER_PATH,
  inviteSearch,
  redeemRequestSchema,
  REFERRAL_BONUS_CHECKS,
  scoreToBeat,
  type Invite,
} from "@outfit-rating/contract";
import { Eta } from "eta";

export const ICON_PATH = "/i/icon.png";

// Eta escapes whatever <%= prints.
const eta = new Eta();
const template = eta.compile(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title><%= it.title %> · ${APP_NAME}</title>
<meta name="description" content="<%= it.description %>">
<meta property="og:type" content="website">
<meta property="og:site_name" content="${APP_NAME}">
<meta property="og:title" content="<%= it.title %>">
<meta property="og:description" content="<%= it.description %>">
<meta property="og:image" content="<%= it.serverUrl %>${ICON_PATH}">
<meta name="twitter:card" content="summary">
<style>
body { margin: 0; background: #FCFAF7; color: #1E1E1E; font: 1rem/1.45 "Plus Jakarta Sans", system-ui, sans-serif; text-align: center }
main { box-sizing: border-box; display: grid; gap: 12px; align-content: center; max-width: 420px; min-height: 100dvh; margin: auto; padding: 24px 16px }
header { display: flex; gap: 10px; align-items: center; justify-content: center; font-weight: 700; font-size: 1.125rem }
svg { width: 40px; height: 40px; border-radius: 50%; background: #F4C753; fill: none; stroke: currentColor; stroke-width: 4; stroke-linecap: round; stroke-linejoin: round }
.score { display: grid; place-content: center; width: 200px; height: 200px; margin: 16px auto 4px; border-radius: 50%; background: #F4C753; font-weight: 600; rotate: -6deg }
.score b { font-size: 92px; line-height: 1; letter-spacing: -3px }
h1, p { margin: 0 }
h1 { margin-top: 8px; font-size: 2rem; line-height: 1.15 }
p { color: #625845 }
.code { padding: 12px; border-radius: 12px; background: #FFE9B1; color: #1E1E1E }
a { padding: 15px; border-radius: 12px; background: #F2F0E8; color: inherit; font-weight: 600; text-decoration: none }
a:first-of-type { margin-top: 12px; background: #F4C753 }
a:active { opacity: .55 }
</style>
</head>
<body>
<main>
<header><svg viewBox="-32 -32 64 64" aria-hidden="true"><path d="${HANGER_PATH}"/></svg>${APP_NAME}</header>
<% if (it.score !== undefined) { %><div class="score"><b><%= it.score %></b>out of 100</div><% } %>
<h1><%= it.title %></h1>
<p><%= it.description %></p>
<% if (it.code) { %><p class="code">New here? Invite code <b><%= it.code %></b> gives you and me ${REFERRAL_BONUS_CHECKS} bonus checks each.</p><% } %>
<a href="/<%= it.search %>">Rate my outfit</a>
<a href="${APP_SCHEME}://<%= it.search %>">I have the app</a>
</main>
</body>
</html>`);

/** The page that a shared link opens. It shows a score, an occasion and a well-formed code, and no other text of the link. */
export function invitePage(invite: Invite, serverUrl: string): string {
  const { score } = invite;
  const pitch = "One photo gets you an honest score, and what to change before you head out.";
  return eta.render(template, {
    serverUrl,
    score,
    title: score === undefined ? "How good is your outfit?" : `Beat my ${score}`,
    description: score === undefined ? pitch : `My outfit scored ${scoreToBeat(invite)}. ${pitch}`,
    code: redeemRequestSchema.safeParse(invite).data?.code,
    search: inviteSearch(invite),
  });
}
