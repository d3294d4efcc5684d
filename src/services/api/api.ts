import * as contract from "@outfit-rating/contract";
import type { Call, Http } from "./http";

/** One method for each route of the backend. Each rejects with an `AppError`. */
export type Api = {
  getCapabilities(): Promise<contract.Capabilities>;
  sendCode(email: string): Promise<unknown>;
  verifyCode(request: contract.EmailVerify): Promise<contract.Session>;
  signInWith(provider: contract.IdentityProvider, proof: contract.ProviderSignIn): Promise<contract.Session>;
  revokeSession(refreshToken: string): Promise<unknown>;
  getMe(signal?: AbortSignal): Promise<contract.User>;
  updateMe(changes: contract.UserChanges): Promise<contract.User>;
  deleteMe(): Promise<unknown>;
  uploadPhoto(file: Blob, signal?: AbortSignal): Promise<contract.Upload>;
  downloadPhoto(url: string): Promise<ArrayBuffer>;
  createCheck(request: contract.CheckRequest, signal?: AbortSignal): Promise<contract.Check>;
  listChecks(query: Partial<contract.CheckQuery>, signal?: AbortSignal): Promise<contract.CheckPage>;
  getCheck(id: string, signal?: AbortSignal): Promise<contract.Check>;
  updateCheck(id: string, changes: contract.CheckChanges): Promise<contract.Check>;
  getReview(id: string, query: contract.ReviewQuery, signal?: AbortSignal): Promise<contract.Review>;
  estimate(id: string, request: contract.EstimateRequest, signal?: AbortSignal): Promise<contract.Review>;
  deleteCheck(id: string): Promise<unknown>;
  compare(request: contract.ComparisonRequest, signal?: AbortSignal): Promise<contract.Comparison>;
  listComparisons(query: Partial<contract.PageQuery>, signal?: AbortSignal): Promise<contract.ComparisonPage>;
  getComparison(id: string, signal?: AbortSignal): Promise<contract.Comparison>;
  deleteComparison(id: string): Promise<unknown>;
  getColorSeason(signal?: AbortSignal): Promise<contract.ColorSeasonStatus>;
  findColorSeason(request: contract.ColorSeasonRequest, signal?: AbortSignal): Promise<contract.ColorAnalysis>;
  getChallenge(signal?: AbortSignal): Promise<contract.Challenge>;
  getStats(signal?: AbortSignal): Promise<contract.Stats>;
  redeemCode(code: string): Promise<contract.User>;
  sendReceipt(receipt: string): Promise<contract.User>;
};

const post = (path: string, body: object): Call => ({ method: "POST", path, body });
const anonymousPost = (path: string, body: object): Call => ({ ...post(path, body), anonymous: true });
const slowPost = (path: string, body: object, signal?: AbortSignal): Call => ({
  ...post(path, body),
  signal,
  timeoutMs: contract.CHECK_TIMEOUT_MS,
});

function toSearch(query: object): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
}

function toForm(file: Blob): FormData {
  const form = new FormData();
  form.append("file", file);
  return form;
}

export function createApi({ bytes, json }: Http): Api {
  return {
    getCapabilities: () => json(contract.capabilitiesSchema, { path: "/capabilities", anonymous: true }),
    sendCode: (email) => bytes(anonymousPost("/auth/email/start", { email })),
    verifyCode: (request) => json(contract.sessionSchema, anonymousPost("/auth/email/verify", request)),
    signInWith: (provider, proof) => json(contract.sessionSchema, anonymousPost(`/auth/${provider}`, proof)),
    revokeSession: (refreshToken) => bytes(anonymousPost("/auth/sign-out", { refreshToken })),
    getMe: (signal) => json(contract.userSchema, { path: "/me", signal }),
    updateMe: (body) => json(contract.userSchema, { method: "PATCH", path: "/me", body }),
    deleteMe: () => bytes({ method: "DELETE", path: "/me" }),
    uploadPhoto: (file, signal) => json(contract.uploadSchema, slowPost("/media", toForm(file), signal)),
    downloadPhoto: (path) => bytes({ path }),
    createCheck: (request, signal) => json(contract.checkSchema, slowPost("/checks", request, signal)),
    listChecks: (query, signal) => json(contract.checkPageSchema, { path: `/checks?${toSearch(query)}`, signal }),
    getCheck: (id, signal) => json(contract.checkSchema, { path: `/checks/${id}`, signal }),
    updateCheck: (id, body) => json(contract.checkSchema, { method: "PATCH", path: `/checks/${id}`, body }),
    getReview: (id, query, signal) =>
      json(contract.reviewSchema, { path: `/checks/${id}/review?${toSearch(query)}`, signal }),
    estimate: (id, request, signal) =>
      json(contract.reviewSchema, { ...post(`/checks/${id}/estimate`, request), signal }),
    deleteCheck: (id) => bytes({ method: "DELETE", path: `/checks/${id}` }),
    compare: (request, signal) => json(contract.comparisonSchema, slowPost("/compare", request, signal)),
    listComparisons: (query, signal) =>
      json(contract.comparisonPageSchema, { path: `/comparisons?${toSearch(query)}`, signal }),
    getComparison: (id, signal) => json(contract.comparisonSchema, { path: `/comparisons/${id}`, signal }),
    deleteComparison: (id) => bytes({ method: "DELETE", path: `/comparisons/${id}` }),
    getColorSeason: (signal) => json(contract.colorSeasonStatusSchema, { path: "/color-season", signal }),
    findColorSeason: (request, signal) =>
      json(contract.colorAnalysisSchema, slowPost("/color-season", request, signal)),
    getChallenge: (signal) => json(contract.challengeSchema, { path: "/challenge/today", signal }),
    getStats: (signal) => json(contract.statsSchema, { path: "/me/stats", signal }),
    redeemCode: (code) => json(contract.userSchema, post("/referrals/redeem", { code })),
    sendReceipt: (receipt) => json(contract.userSchema, post("/billing/receipt", { receipt })),
  };
}
