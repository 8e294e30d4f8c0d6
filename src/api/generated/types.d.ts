import type {
  OpenAPIClient,
  Parameters,
  UnknownParamsObject,
  OperationResponse,
  AxiosRequestConfig,
} from 'openapi-client-axios';

declare namespace Components {
    namespace Schemas {
        /**
         * Account
         */
        export interface Account {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Handle
             */
            handle: string;
            /**
             * Displayname
             */
            displayName: string;
            /**
             * Avatarurl
             */
            avatarUrl: /* Avatarurl */ string | null;
            rank: /* Rank */ Rank;
            /**
             * Email
             */
            email: string;
            /**
             * Bio
             */
            bio: string;
            /**
             * Birthdate
             */
            birthDate: string; // date
            gender: /* Gender */ Gender;
            locale: /* Locale */ Locale;
            /**
             * Aura
             */
            aura: number;
            role: /* Role */ Role;
            /**
             * Showonline
             */
            showOnline: boolean;
            /**
             * Mutednotificationkinds
             */
            mutedNotificationKinds: /* NotificationKind */ NotificationKind[];
            /**
             * Supportemail
             */
            supportEmail: string;
        }
        /**
         * AccountUpdate
         * A field that is absent or null keeps its value.
         */
        export interface AccountUpdate {
            /**
             * Displayname
             */
            displayName?: /* Displayname */ string | null;
            /**
             * Bio
             */
            bio?: /* Bio */ string | null;
            gender?: /* Gender */ Gender | null;
            locale?: /* Locale */ Locale | null;
            /**
             * Showonline
             */
            showOnline?: /* Showonline */ boolean | null;
            /**
             * Mutednotificationkinds
             */
            mutedNotificationKinds?: /* Mutednotificationkinds */ [
                /* NotificationKind */ NotificationKind?,
                /* NotificationKind */ NotificationKind?,
                /* NotificationKind */ NotificationKind?,
                /* NotificationKind */ NotificationKind?,
                /* NotificationKind */ NotificationKind?,
                /* NotificationKind */ NotificationKind?,
                /* NotificationKind */ NotificationKind?,
                /* NotificationKind */ NotificationKind?,
                /* NotificationKind */ NotificationKind?
            ] | null;
        }
        /**
         * AuraKind
         */
        export type AuraKind = "vote_received" | "comment_received" | "like_received" | "follow_received" | "share_vote";
        /**
         * AuraRules
         */
        export interface AuraRules {
            /**
             * Sources
             */
            sources: /* AuraSource */ AuraSource[];
            /**
             * Ranks
             * Lowest first
             */
            ranks: /* RankThreshold */ RankThreshold[];
        }
        /**
         * AuraSource
         */
        export interface AuraSource {
            kind: /* AuraKind */ AuraKind;
            /**
             * Points
             */
            points: number;
        }
        /**
         * ErrorResponse
         */
        export interface ErrorResponse {
            /**
             * Code
             */
            code: string;
            /**
             * Message
             */
            message: string;
            /**
             * Fields
             */
            fields?: /* Fields */ {
                [name: string]: string;
            } | null;
            /**
             * Limit
             */
            limit?: /* Limit */ string | null;
            /**
             * Retryafterseconds
             */
            retryAfterSeconds?: /* Retryafterseconds */ number | null;
        }
        /**
         * FileName
         */
        export type FileName = "photo.jpg" | "animation.gif" | "video.mp4" | "thumbnail.jpg" | "avatar.jpg";
        /**
         * Gender
         */
        export type Gender = "woman" | "man" | "undisclosed";
        /**
         * HandleAvailability
         */
        export interface HandleAvailability {
            /**
             * Handle
             */
            handle: string;
            /**
             * Isavailable
             */
            isAvailable: boolean;
        }
        /**
         * Health
         */
        export interface Health {
            /**
             * Servertime
             */
            serverTime: string; // date-time
        }
        /**
         * Ladder
         */
        export interface Ladder {
            /**
             * Items
             * The top 100 among users with positive Aura
             */
            items: /* LadderEntry */ LadderEntry[];
            viewerEntry: /* LadderEntry */ LadderEntry;
        }
        /**
         * LadderEntry
         */
        export interface LadderEntry {
            /**
             * Position
             * Equal Aura shares a position
             */
            position: number;
            /**
             * Aura
             * The Aura of the requested period
             */
            aura: number;
            user: /* UserSummary */ UserSummary;
        }
        /**
         * LadderPeriod
         */
        export type LadderPeriod = "week" | "all_time";
        /**
         * Locale
         */
        export type Locale = "en" | "es";
        /**
         * MediaItem
         * An uploaded photo, GIF or video. Its URLs are paths on this server.
         */
        export interface MediaItem {
            /**
             * Id
             */
            id: string; // uuid
            kind: /* MediaKind */ MediaKind;
            /**
             * Url
             */
            url: string;
            /**
             * Thumbnailurl
             */
            thumbnailUrl: string;
            /**
             * Width
             */
            width: number;
            /**
             * Height
             */
            height: number;
            /**
             * Durationsec
             */
            durationSec: /* Durationsec */ number | null;
        }
        /**
         * MediaKind
         */
        export type MediaKind = "photo" | "video" | "gif";
        /**
         * NotificationKind
         */
        export type NotificationKind = "vote" | "comment" | "mention" | "follow" | "like" | "message" | "rank_up" | "dilemma_closed" | "outcome";
        /**
         * NotificationPublic
         */
        export interface NotificationPublic {
            /**
             * Id
             */
            id: string; // uuid
            kind: /* NotificationKind */ NotificationKind;
            /**
             * Refid
             * For `message`, the conversation
             */
            refId: string; // uuid
            /**
             * The actor of the latest event; never a voter
             */
            actor: /* The actor of the latest event; never a voter */ /* UserSummary */ UserSummary | null;
            /**
             * Count
             * For `vote`, the dilemma's votes; otherwise the events that this row groups
             */
            count: number;
            /**
             * Dilemmaid
             */
            dilemmaId: /* Dilemmaid */ string /* uuid */ | null;
            /**
             * Dilemmatext
             */
            dilemmaText: /* Dilemmatext */ string | null;
            /**
             * Isowndilemma
             */
            isOwnDilemma: boolean;
            /**
             * Commentid
             */
            commentId: /* Commentid */ string /* uuid */ | null;
            /**
             * Commenttext
             */
            commentText: /* Commenttext */ string | null;
            /**
             * Isreply
             * The comment replies to another comment
             */
            isReply: boolean;
            /**
             * Optionlabel
             * For `dilemma_closed`, the sole leader, if any; for `outcome`, the choice
             */
            optionLabel: /**
             * Optionlabel
             * For `dilemma_closed`, the sole leader, if any; for `outcome`, the choice
             */
            string | null;
            rank: /* Rank */ Rank | null;
            /**
             * Read
             */
            read: boolean;
            /**
             * Updatedat
             */
            updatedAt: string; // date-time
        }
        /**
         * NotificationReadRequest
         */
        export interface NotificationReadRequest {
            /**
             * Until
             * `updatedAt` of the newest notification on screen
             */
            until: string; // date-time
        }
        /**
         * OnboardingRequest
         */
        export interface OnboardingRequest {
            /**
             * Email
             */
            email: string; // email
            /**
             * Password
             */
            password: string;
            /**
             * Handle
             */
            handle: string; // ^[A-Za-z0-9_]+$
            /**
             * Displayname
             */
            displayName: string;
            /**
             * Birthdate
             */
            birthDate: string; // date
            gender: /* Gender */ Gender;
            locale?: /* Locale */ Locale;
        }
        /**
         * Page[NotificationPublic]
         */
        export interface PageNotificationPublic {
            /**
             * Items
             */
            items: /* NotificationPublic */ NotificationPublic[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
        }
        /**
         * PushTokenRegistration
         */
        export interface PushTokenRegistration {
            /**
             * Token
             */
            token: string;
            /**
             * Platform
             */
            platform: "ios" | "android";
        }
        /**
         * Rank
         */
        export type Rank = "unknown" | "noticed" | "known" | "respected" | "influential" | "legendary" | "mythic";
        /**
         * RankThreshold
         */
        export interface RankThreshold {
            rank: /* Rank */ Rank;
            /**
             * Minimumaura
             */
            minimumAura: number;
        }
        /**
         * Role
         */
        export type Role = "user" | "moderator";
        /**
         * SessionToken
         */
        export interface SessionToken {
            /**
             * Token
             */
            token: string;
            /**
             * Accountid
             */
            accountId: string; // uuid
        }
        /**
         * SignInRequest
         */
        export interface SignInRequest {
            /**
             * Email
             */
            email: string; // email
            /**
             * Password
             */
            password: string;
        }
        /**
         * UnreadNotificationCount
         */
        export interface UnreadNotificationCount {
            /**
             * Count
             * At most 100
             */
            count: number;
        }
        /**
         * UserSummary
         */
        export interface UserSummary {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Handle
             */
            handle: string;
            /**
             * Displayname
             */
            displayName: string;
            /**
             * Avatarurl
             */
            avatarUrl: /* Avatarurl */ string | null;
            rank: /* Rank */ Rank;
        }
    }
}
declare namespace Paths {
    namespace CountUnreadNotifications {
        namespace Responses {
            export type $200 = /* UnreadNotificationCount */ Components.Schemas.UnreadNotificationCount;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace CreateAccount {
        export type RequestBody = /* OnboardingRequest */ Components.Schemas.OnboardingRequest;
        namespace Responses {
            export type $201 = /* SessionToken */ Components.Schemas.SessionToken;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetAccount {
        namespace Responses {
            export type $200 = /* Account */ Components.Schemas.Account;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetAuraRules {
        namespace Responses {
            export type $200 = /* AuraRules */ Components.Schemas.AuraRules;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetHandleAvailability {
        namespace Parameters {
            /**
             * Handle
             */
            export type Handle = string; // ^[A-Za-z0-9_]+$
        }
        export interface QueryParameters {
            handle: /* Handle */ Parameters.Handle /* ^[A-Za-z0-9_]+$ */;
        }
        namespace Responses {
            export type $200 = /* HandleAvailability */ Components.Schemas.HandleAvailability;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetHealth {
        namespace Responses {
            export type $200 = /* Health */ Components.Schemas.Health;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetLadder {
        namespace Parameters {
            export type Period = /* LadderPeriod */ Components.Schemas.LadderPeriod;
        }
        export interface QueryParameters {
            period?: Parameters.Period;
        }
        namespace Responses {
            export type $200 = /* Ladder */ Components.Schemas.Ladder;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetMediaFile {
        namespace Parameters {
            export type FileName = /* FileName */ Components.Schemas.FileName;
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            fileName: Parameters.FileName;
        }
        namespace Responses {
            export type $200 = string; // binary
            export type $206 = string; // binary
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListNotifications {
        namespace Parameters {
            /**
             * Cursor
             * `nextCursor` of the previous page
             */
            export type Cursor = /**
             * Cursor
             * `nextCursor` of the previous page
             */
            string | null;
        }
        export interface QueryParameters {
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[NotificationPublic] */ Components.Schemas.PageNotificationPublic;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace MarkNotificationsRead {
        export type RequestBody = /* NotificationReadRequest */ Components.Schemas.NotificationReadRequest;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace RegisterPushToken {
        export type RequestBody = /* PushTokenRegistration */ Components.Schemas.PushTokenRegistration;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace SignIn {
        export type RequestBody = /* SignInRequest */ Components.Schemas.SignInRequest;
        namespace Responses {
            export type $200 = /* SessionToken */ Components.Schemas.SessionToken;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace SignOut {
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace UpdateAccount {
        export type RequestBody = /**
         * AccountUpdate
         * A field that is absent or null keeps its value.
         */
        Components.Schemas.AccountUpdate;
        namespace Responses {
            export type $200 = /* Account */ Components.Schemas.Account;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace UploadMedia {
        export interface RequestBody {
            file: string; // binary
        }
        namespace Responses {
            export type $201 = /**
             * MediaItem
             * An uploaded photo, GIF or video. Its URLs are paths on this server.
             */
            Components.Schemas.MediaItem;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
}


export interface OperationMethods {
  /**
   * listNotifications - List Notifications
   */
  'listNotifications'(
    parameters?: Parameters<Paths.ListNotifications.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListNotifications.Responses.$200>
  /**
   * countUnreadNotifications - Count Unread Notifications
   */
  'countUnreadNotifications'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CountUnreadNotifications.Responses.$200>
  /**
   * markNotificationsRead - Mark Notifications Read
   */
  'markNotificationsRead'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.MarkNotificationsRead.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.MarkNotificationsRead.Responses.$204>
  /**
   * registerPushToken - Register Push Token
   * 
   * Sign-out, or any other revocation of the session, drops the token.
   */
  'registerPushToken'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.RegisterPushToken.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RegisterPushToken.Responses.$204>
  /**
   * getLadder - Get Ladder
   */
  'getLadder'(
    parameters?: Parameters<Paths.GetLadder.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetLadder.Responses.$200>
  /**
   * getAuraRules - Get Aura Rules
   */
  'getAuraRules'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetAuraRules.Responses.$200>
  /**
   * uploadMedia - Upload Media
   * 
   * Re-encode a photo, GIF or video. It is purged unless it is attached within 24 hours.
   */
  'uploadMedia'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.UploadMedia.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UploadMedia.Responses.$201>
  /**
   * getMediaFile - Get Media File
   * 
   * Serve a file without a token, because its URL is unguessable. Supports `Range`.
   */
  'getMediaFile'(
    parameters?: Parameters<Paths.GetMediaFile.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetMediaFile.Responses.$200 | Paths.GetMediaFile.Responses.$206>
  /**
   * createAccount - Create Account
   */
  'createAccount'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.CreateAccount.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateAccount.Responses.$201>
  /**
   * getHandleAvailability - Get Handle Availability
   */
  'getHandleAvailability'(
    parameters?: Parameters<Paths.GetHandleAvailability.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetHandleAvailability.Responses.$200>
  /**
   * getAccount - Get Account
   */
  'getAccount'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetAccount.Responses.$200>
  /**
   * updateAccount - Update Account
   */
  'updateAccount'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.UpdateAccount.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UpdateAccount.Responses.$200>
  /**
   * signIn - Sign In
   */
  'signIn'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.SignIn.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SignIn.Responses.$200>
  /**
   * signOut - Sign Out
   */
  'signOut'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SignOut.Responses.$204>
  /**
   * getHealth - Get Health
   */
  'getHealth'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetHealth.Responses.$200>
}

export interface PathsDictionary {
  ['/notifications']: {
    /**
     * listNotifications - List Notifications
     */
    'get'(
      parameters?: Parameters<Paths.ListNotifications.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListNotifications.Responses.$200>
  }
  ['/notifications/unread-count']: {
    /**
     * countUnreadNotifications - Count Unread Notifications
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CountUnreadNotifications.Responses.$200>
  }
  ['/notifications/read']: {
    /**
     * markNotificationsRead - Mark Notifications Read
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.MarkNotificationsRead.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.MarkNotificationsRead.Responses.$204>
  }
  ['/notifications/push-token']: {
    /**
     * registerPushToken - Register Push Token
     * 
     * Sign-out, or any other revocation of the session, drops the token.
     */
    'put'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.RegisterPushToken.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RegisterPushToken.Responses.$204>
  }
  ['/ladder']: {
    /**
     * getLadder - Get Ladder
     */
    'get'(
      parameters?: Parameters<Paths.GetLadder.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetLadder.Responses.$200>
  }
  ['/aura/rules']: {
    /**
     * getAuraRules - Get Aura Rules
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetAuraRules.Responses.$200>
  }
  ['/media']: {
    /**
     * uploadMedia - Upload Media
     * 
     * Re-encode a photo, GIF or video. It is purged unless it is attached within 24 hours.
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.UploadMedia.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UploadMedia.Responses.$201>
  }
  ['/media/{id}/{fileName}']: {
    /**
     * getMediaFile - Get Media File
     * 
     * Serve a file without a token, because its URL is unguessable. Supports `Range`.
     */
    'get'(
      parameters?: Parameters<Paths.GetMediaFile.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetMediaFile.Responses.$200 | Paths.GetMediaFile.Responses.$206>
  }
  ['/auth/onboarding']: {
    /**
     * createAccount - Create Account
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.CreateAccount.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateAccount.Responses.$201>
  }
  ['/auth/handle-availability']: {
    /**
     * getHandleAvailability - Get Handle Availability
     */
    'get'(
      parameters?: Parameters<Paths.GetHandleAvailability.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetHandleAvailability.Responses.$200>
  }
  ['/account']: {
    /**
     * getAccount - Get Account
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetAccount.Responses.$200>
    /**
     * updateAccount - Update Account
     */
    'patch'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.UpdateAccount.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateAccount.Responses.$200>
  }
  ['/auth/signin']: {
    /**
     * signIn - Sign In
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.SignIn.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SignIn.Responses.$200>
  }
  ['/auth/signout']: {
    /**
     * signOut - Sign Out
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SignOut.Responses.$204>
  }
  ['/health']: {
    /**
     * getHealth - Get Health
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetHealth.Responses.$200>
  }
}

export type Client = OpenAPIClient<OperationMethods, PathsDictionary>


export type Account = Components.Schemas.Account;
export type AccountUpdate = Components.Schemas.AccountUpdate;
export type AuraKind = Components.Schemas.AuraKind;
export type AuraRules = Components.Schemas.AuraRules;
export type AuraSource = Components.Schemas.AuraSource;
export type ErrorResponse = Components.Schemas.ErrorResponse;
export type FileName = Components.Schemas.FileName;
export type Gender = Components.Schemas.Gender;
export type HandleAvailability = Components.Schemas.HandleAvailability;
export type Health = Components.Schemas.Health;
export type Ladder = Components.Schemas.Ladder;
export type LadderEntry = Components.Schemas.LadderEntry;
export type LadderPeriod = Components.Schemas.LadderPeriod;
export type Locale = Components.Schemas.Locale;
export type MediaItem = Components.Schemas.MediaItem;
export type MediaKind = Components.Schemas.MediaKind;
export type NotificationKind = Components.Schemas.NotificationKind;
export type NotificationPublic = Components.Schemas.NotificationPublic;
export type NotificationReadRequest = Components.Schemas.NotificationReadRequest;
export type OnboardingRequest = Components.Schemas.OnboardingRequest;
export type Page_NotificationPublic_ = Components.Schemas.PageNotificationPublic;
export type PushTokenRegistration = Components.Schemas.PushTokenRegistration;
export type Rank = Components.Schemas.Rank;
export type RankThreshold = Components.Schemas.RankThreshold;
export type Role = Components.Schemas.Role;
export type SessionToken = Components.Schemas.SessionToken;
export type SignInRequest = Components.Schemas.SignInRequest;
export type UnreadNotificationCount = Components.Schemas.UnreadNotificationCount;
export type UserSummary = Components.Schemas.UserSummary;
