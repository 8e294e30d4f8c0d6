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
         * Locale
         */
        export type Locale = "en" | "es";
        /**
         * NotificationKind
         */
        export type NotificationKind = "vote" | "comment" | "mention" | "follow" | "like" | "message" | "rank_up" | "dilemma_closed" | "outcome";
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
         * Rank
         */
        export type Rank = "unknown" | "noticed" | "known" | "respected" | "influential" | "legendary" | "mythic";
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
    }
}
declare namespace Paths {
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
}


export interface OperationMethods {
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
export type ErrorResponse = Components.Schemas.ErrorResponse;
export type Gender = Components.Schemas.Gender;
export type HandleAvailability = Components.Schemas.HandleAvailability;
export type Health = Components.Schemas.Health;
export type Locale = Components.Schemas.Locale;
export type NotificationKind = Components.Schemas.NotificationKind;
export type OnboardingRequest = Components.Schemas.OnboardingRequest;
export type Rank = Components.Schemas.Rank;
export type Role = Components.Schemas.Role;
export type SessionToken = Components.Schemas.SessionToken;
export type SignInRequest = Components.Schemas.SignInRequest;
