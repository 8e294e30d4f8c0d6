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
         * AccountExport
         * What the user wrote and did, oldest first. It holds no one else's messages or votes.
         */
        export interface AccountExport {
            /**
             * Exportedat
             */
            exportedAt: string; // date-time
            account: /* Account */ Account;
            /**
             * Dilemmas
             */
            dilemmas: /* ExportedDilemma */ ExportedDilemma[];
            /**
             * Votes
             */
            votes: /* ExportedVote */ ExportedVote[];
            /**
             * Saves
             */
            saves: /* ExportedDilemmaReference */ ExportedDilemmaReference[];
            /**
             * Sharelinks
             */
            shareLinks: /* ExportedDilemmaReference */ ExportedDilemmaReference[];
            /**
             * Comments
             */
            comments: /* ExportedComment */ ExportedComment[];
            /**
             * Likes
             */
            likes: /* ExportedLike */ ExportedLike[];
            /**
             * Following
             */
            following: /* ExportedRelationship */ ExportedRelationship[];
            /**
             * Followers
             */
            followers: /* ExportedRelationship */ ExportedRelationship[];
            /**
             * Blockedusers
             */
            blockedUsers: /* ExportedRelationship */ ExportedRelationship[];
            /**
             * Conversations
             */
            conversations: /* ExportedConversation */ ExportedConversation[];
            /**
             * Messages
             */
            messages: /* ExportedMessage */ ExportedMessage[];
            /**
             * Reactions
             */
            reactions: /* ExportedReaction */ ExportedReaction[];
            /**
             * Uploads
             */
            uploads: /* ExportedUpload */ ExportedUpload[];
            /**
             * Auraevents
             */
            auraEvents: /* ExportedAuraEvent */ ExportedAuraEvent[];
            /**
             * Reports
             */
            reports: /* ExportedReport */ ExportedReport[];
            /**
             * Sessions
             */
            sessions: /* ExportedRecord */ ExportedRecord[];
        }
        /**
         * AccountStatus
         */
        export interface AccountStatus {
            /**
             * Handle
             */
            handle: string;
            status: /* UserStatus */ UserStatus;
            /**
             * Suspensionreason
             */
            suspensionReason: /* Suspensionreason */ string | null;
            /**
             * Supportemail
             */
            supportEmail: string;
        }
        /**
         * AccountUpdate
         * A field that is absent or null keeps its value, except that a null `avatarMediaId`
         * removes the avatar.
         */
        export interface AccountUpdate {
            /**
             * Avatarmediaid
             */
            avatarMediaId?: /* Avatarmediaid */ string /* uuid */ | null;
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
         * ActionKind
         */
        export type ActionKind = "dismiss" | "hide" | "suspend";
        /**
         * ActionRequest
         */
        export interface ActionRequest {
            targetKind: /* TargetKind */ TargetKind;
            /**
             * Targetid
             */
            targetId: string; // uuid
            action: /* ActionKind */ ActionKind;
            /**
             * Reason
             */
            reason?: /* Reason */ string | null;
        }
        /**
         * Agreement
         * Whether the viewer's option leads alone, trails, or shares the lead.
         */
        export type Agreement = "majority" | "minority" | "tied";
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
         * AuthorHistory
         * The counts leave out undone actions.
         */
        export interface AuthorHistory {
            /**
             * Userid
             */
            userId: string; // uuid
            status: /* UserStatus */ UserStatus;
            /**
             * Joinedat
             */
            joinedAt: string; // date-time
            /**
             * Otheropencount
             */
            otherOpenCount: number;
            /**
             * Dismissedcount
             */
            dismissedCount: number;
            /**
             * Hiddencount
             */
            hiddenCount: number;
            /**
             * Suspendedcount
             */
            suspendedCount: number;
        }
        /**
         * BlockStatus
         * The part of a profile that the list of blocked users also shows.
         */
        export interface BlockStatus {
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
             * Isblocked
             */
            isBlocked: boolean;
        }
        /**
         * CommentCreate
         */
        export interface CommentCreate {
            /**
             * Text
             */
            text: string;
            /**
             * Parentid
             */
            parentId?: /* Parentid */ string /* uuid */ | null;
            /**
             * Idempotencykey
             */
            idempotencyKey: string; // uuid
        }
        /**
         * CommentState
         */
        export type CommentState = "visible" | "hidden" | "deleted";
        /**
         * CommentThread
         * A top-level comment and its first replies.
         */
        export interface CommentThread {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Dilemmaid
             */
            dilemmaId: string; // uuid
            /**
             * Parentid
             */
            parentId: /* Parentid */ string /* uuid */ | null;
            state: /* CommentState */ CommentState;
            author: /* UserSummary */ UserSummary | null;
            /**
             * Text
             */
            text: string;
            /**
             * Mentions
             */
            mentions: /* UserSummary */ UserSummary[];
            /**
             * Likecount
             */
            likeCount: number;
            /**
             * Isliked
             */
            isLiked: boolean;
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Replycount
             * At most 100.
             */
            replyCount: number;
            /**
             * Replies
             */
            replies: /**
             * CommentView
             * A comment that the viewer may not read is a placeholder: no author, text or likes.
             */
            CommentView[];
            /**
             * Repliescursor
             */
            repliesCursor: /* Repliescursor */ string | null;
        }
        /**
         * CommentView
         * A comment that the viewer may not read is a placeholder: no author, text or likes.
         */
        export interface CommentView {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Dilemmaid
             */
            dilemmaId: string; // uuid
            /**
             * Parentid
             */
            parentId: /* Parentid */ string /* uuid */ | null;
            state: /* CommentState */ CommentState;
            author: /* UserSummary */ UserSummary | null;
            /**
             * Text
             */
            text: string;
            /**
             * Mentions
             */
            mentions: /* UserSummary */ UserSummary[];
            /**
             * Likecount
             */
            likeCount: number;
            /**
             * Isliked
             */
            isLiked: boolean;
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * CommentWithThread
         */
        export interface CommentWithThread {
            comment: /**
             * CommentView
             * A comment that the viewer may not read is a placeholder: no author, text or likes.
             */
            CommentView;
            thread: /**
             * CommentThread
             * A top-level comment and its first replies.
             */
            CommentThread;
        }
        /**
         * ConversationChange
         */
        export interface ConversationChange {
            /**
             * Conversationid
             * Null stands for every conversation.
             */
            conversationId: /**
             * Conversationid
             * Null stands for every conversation.
             */
            string /* uuid */ | null;
        }
        /**
         * ConversationCounts
         */
        export interface ConversationCounts {
            /**
             * Unreadcount
             */
            unreadCount: number;
            /**
             * Requestcount
             */
            requestCount: number;
        }
        /**
         * ConversationCreate
         */
        export interface ConversationCreate {
            /**
             * Memberids
             */
            memberIds: [
                string,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Name
             */
            name?: /* Name */ string | null;
        }
        /**
         * ConversationDetail
         */
        export interface ConversationDetail {
            /**
             * Id
             */
            id: string; // uuid
            kind: /* ConversationKind */ ConversationKind;
            /**
             * Name
             */
            name: /* Name */ string | null;
            /**
             * Ownerid
             */
            ownerId: /* Ownerid */ string /* uuid */ | null;
            /**
             * The state of the viewer's membership.
             */
            state: /* MembershipState */ MembershipState;
            /**
             * Members
             * Includes the viewer, and no blocked user.
             */
            members: /* Member */ Member[];
            /**
             * Membercount
             */
            memberCount: number;
            lastMessage: /**
             * MessageSummary
             * A message as a quote or preview. Only a `visible` message has content.
             *
             * `hidden` means hidden by a moderator. `unavailable` means that the sender is blocked or
             * suspended, or that the message is older than the viewer's membership.
             */
            MessageSummary | null;
            /**
             * Lastreadsequence
             */
            lastReadSequence: number;
            /**
             * Unreadcount
             * At most 100.
             */
            unreadCount: number;
            /**
             * Lastactivityat
             */
            lastActivityAt: string; // date-time
            /**
             * Version
             * Rises with each message and each change to one.
             */
            version: number;
        }
        /**
         * ConversationKind
         */
        export type ConversationKind = "direct" | "group";
        /**
         * ConversationUpdate
         */
        export interface ConversationUpdate {
            /**
             * Name
             */
            name: string;
        }
        /**
         * Demographics
         * Covers the first `sampleSize` eligible votes, so that a change reveals no single voter.
         */
        export interface Demographics {
            /**
             * Womenpercent
             */
            womenPercent: number;
            /**
             * Menpercent
             */
            menPercent: number;
            /**
             * Averageage
             */
            averageAge: number;
            /**
             * Samplesize
             */
            sampleSize: number;
        }
        /**
         * DilemmaCard
         * A dilemma as one viewer sees it.
         */
        export interface DilemmaCard {
            /**
             * Id
             */
            id: string; // uuid
            author: /* UserSummary */ UserSummary;
            /**
             * Text
             */
            text: string;
            /**
             * Tags
             */
            tags: string[];
            /**
             * Media
             */
            media: /**
             * MediaItem
             * An uploaded photo, GIF or video. Its URLs are paths on this server.
             */
            MediaItem[];
            /**
             * Options
             */
            options: /* DilemmaOption */ DilemmaOption[];
            visibility: /* Visibility */ Visibility;
            state: /* DilemmaState */ DilemmaState;
            /**
             * Durationhours
             */
            durationHours: number;
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Closesat
             */
            closesAt: string; // date-time
            /**
             * Votecount
             */
            voteCount: number;
            /**
             * Commentcount
             */
            commentCount: number;
            /**
             * Vieweroptionid
             */
            viewerOptionId: /* Vieweroptionid */ string /* uuid */ | null;
            /**
             * Issaved
             */
            isSaved: boolean;
            outcome: /* Outcome */ Outcome | null;
            results: /* Results */ Results | null;
        }
        /**
         * DilemmaCreate
         */
        export interface DilemmaCreate {
            /**
             * Text
             */
            text: string;
            /**
             * Tags
             */
            tags?: [
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            /**
             * Options
             */
            options: [
                /* OptionCreate */ OptionCreate,
                /* OptionCreate */ OptionCreate,
                /* OptionCreate */ OptionCreate?,
                /* OptionCreate */ OptionCreate?,
                /* OptionCreate */ OptionCreate?
            ];
            /**
             * Durationhours
             */
            durationHours: 1 | 6 | 24 | 72 | 168;
            /**
             * Mediaids
             */
            mediaIds?: [
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
            visibility?: /* Visibility */ Visibility;
            /**
             * Idempotencykey
             */
            idempotencyKey: string; // uuid
        }
        /**
         * DilemmaOption
         */
        export interface DilemmaOption {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Label
             */
            label: string;
            /**
             * Mediaid
             */
            mediaId: /* Mediaid */ string /* uuid */ | null;
        }
        /**
         * DilemmaState
         */
        export type DilemmaState = "open" | "closed" | "hidden" | "deleted";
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
         * ExportedAuraEvent
         */
        export interface ExportedAuraEvent {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            kind: /* AuraKind */ AuraKind;
            /**
             * Points
             */
            points: number;
        }
        /**
         * ExportedComment
         */
        export interface ExportedComment {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Dilemmaid
             */
            dilemmaId: string; // uuid
            /**
             * Parentid
             */
            parentId: /* Parentid */ string /* uuid */ | null;
            /**
             * Text
             */
            text: string;
        }
        /**
         * ExportedConversation
         */
        export interface ExportedConversation {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Id
             */
            id: string; // uuid
            kind: /* ConversationKind */ ConversationKind;
            /**
             * Name
             */
            name: /* Name */ string | null;
        }
        /**
         * ExportedDilemma
         */
        export interface ExportedDilemma {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Text
             */
            text: string;
            /**
             * Tags
             */
            tags: string[];
            /**
             * Options
             */
            options: /* ExportedOption */ ExportedOption[];
            visibility: /* Visibility */ Visibility;
            state: /* DilemmaState */ DilemmaState;
            /**
             * Closesat
             */
            closesAt: string; // date-time
            /**
             * Outcomeoptionid
             */
            outcomeOptionId: /* Outcomeoptionid */ string /* uuid */ | null;
            /**
             * Outcomenote
             */
            outcomeNote: /* Outcomenote */ string | null;
        }
        /**
         * ExportedDilemmaReference
         */
        export interface ExportedDilemmaReference {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Dilemmaid
             */
            dilemmaId: string; // uuid
        }
        /**
         * ExportedLike
         */
        export interface ExportedLike {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Commentid
             */
            commentId: string; // uuid
        }
        /**
         * ExportedMessage
         */
        export interface ExportedMessage {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Conversationid
             */
            conversationId: string; // uuid
            /**
             * Body
             */
            body: string;
            /**
             * Dilemmaid
             */
            dilemmaId: /* Dilemmaid */ string /* uuid */ | null;
            /**
             * Mediaid
             */
            mediaId: /* Mediaid */ string /* uuid */ | null;
        }
        /**
         * ExportedOption
         */
        export interface ExportedOption {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Label
             */
            label: string;
            /**
             * Votecount
             */
            voteCount: number;
        }
        /**
         * ExportedReaction
         */
        export interface ExportedReaction {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Messageid
             */
            messageId: string; // uuid
            /**
             * Emoji
             */
            emoji: string;
        }
        /**
         * ExportedRecord
         */
        export interface ExportedRecord {
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
        /**
         * ExportedRelationship
         */
        export interface ExportedRelationship {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Handle
             */
            handle: string;
        }
        /**
         * ExportedReport
         */
        export interface ExportedReport {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            targetKind: /* TargetKind */ TargetKind;
            /**
             * Targetid
             */
            targetId: string; // uuid
            reason: /* ReportReason */ ReportReason;
            /**
             * Note
             */
            note: /* Note */ string | null;
        }
        /**
         * ExportedUpload
         */
        export interface ExportedUpload {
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
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Dilemmaid
             */
            dilemmaId: /* Dilemmaid */ string /* uuid */ | null;
        }
        /**
         * ExportedVote
         */
        export interface ExportedVote {
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Dilemmaid
             */
            dilemmaId: string; // uuid
            /**
             * Optionid
             */
            optionId: string; // uuid
            /**
             * Optionlabel
             */
            optionLabel: /* Optionlabel */ string | null;
        }
        /**
         * FeedTab
         */
        export type FeedTab = "for_you" | "following";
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
         * Histogram
         * Votes since posting, in buckets whose length suits the time that voting has run.
         */
        export interface Histogram {
            /**
             * Bucketminutes
             */
            bucketMinutes: number;
            /**
             * Votecounts
             */
            voteCounts: number[];
        }
        /**
         * HourlyVotes
         */
        export interface HourlyVotes {
            /**
             * Hour
             */
            hour: number;
            /**
             * Votecount
             */
            voteCount: number;
        }
        /**
         * Insights
         */
        export interface Insights {
            /**
             * Votecount
             */
            voteCount: number;
            /**
             * Mediansecondstovote
             */
            medianSecondsToVote: /* Mediansecondstovote */ number | null;
            /**
             * Votesperhour
             */
            votesPerHour: /* HourlyVotes */ HourlyVotes[];
            histogram: /**
             * Histogram
             * Votes since posting, in buckets whose length suits the time that voting has run.
             */
            Histogram;
            demographics: /**
             * Demographics
             * Covers the first `sampleSize` eligible votes, so that a change reveals no single voter.
             */
            Demographics | null;
            /**
             * Eligiblevotecount
             */
            eligibleVoteCount: number;
            /**
             * Requiredvotecount
             */
            requiredVoteCount: number;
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
         * LogEntry
         */
        export interface LogEntry {
            targetKind: /* TargetKind */ TargetKind;
            /**
             * Targetid
             */
            targetId: string; // uuid
            /**
             * Id
             */
            id: string; // uuid
            action: /* ActionKind */ ActionKind;
            /**
             * Reason
             */
            reason: /* Reason */ string | null;
            preview: /**
             * TargetSnapshot
             * A target at the time of a report. The media URLs require a moderator's token.
             */
            TargetSnapshot | null;
            /**
             * Moderatorhandle
             */
            moderatorHandle: /* Moderatorhandle */ string | null;
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Undonebyhandle
             */
            undoneByHandle: /* Undonebyhandle */ string | null;
            /**
             * Undoneat
             */
            undoneAt: /* Undoneat */ string /* date-time */ | null;
        }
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
         * Member
         */
        export interface Member {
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
             * Online
             */
            online: boolean;
            /**
             * Hasaccepted
             */
            hasAccepted: boolean;
            /**
             * Lastreadsequence
             */
            lastReadSequence: /* Lastreadsequence */ number | null;
        }
        /**
         * MembersAdd
         */
        export interface MembersAdd {
            /**
             * Memberids
             */
            memberIds: [
                string,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?,
                string?
            ];
        }
        /**
         * MembershipState
         */
        export type MembershipState = "request" | "active" | "left";
        /**
         * Message
         */
        export interface Message {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Sequence
             */
            sequence: number;
            status: /* MessageStatus */ MessageStatus;
            /**
             * Deletedforall
             */
            deletedForAll: boolean;
            sender: /* UserSummary */ UserSummary | null;
            /**
             * Body
             */
            body: string;
            media: /**
             * MediaItem
             * An uploaded photo, GIF or video. Its URLs are paths on this server.
             */
            MediaItem | null;
            /**
             * Dilemmaid
             */
            dilemmaId: /* Dilemmaid */ string /* uuid */ | null;
            /**
             * Createdat
             */
            createdAt: string; // date-time
            /**
             * Conversationid
             */
            conversationId: string; // uuid
            /**
             * Version
             * Of two copies of a message, the higher version is newer.
             */
            version: number;
            /**
             * Idempotencykey
             */
            idempotencyKey: /* Idempotencykey */ string /* uuid */ | null;
            /**
             * Shareid
             * The sender's share link of `dilemmaId`.
             */
            shareId: /**
             * Shareid
             * The sender's share link of `dilemmaId`.
             */
            string /* uuid */ | null;
            quote: /**
             * MessageSummary
             * A message as a quote or preview. Only a `visible` message has content.
             *
             * `hidden` means hidden by a moderator. `unavailable` means that the sender is blocked or
             * suspended, or that the message is older than the viewer's membership.
             */
            MessageSummary | null;
            /**
             * Reactions
             */
            reactions: /* MessageReaction */ MessageReaction[];
        }
        /**
         * MessageChanges
         */
        export interface MessageChanges {
            /**
             * Items
             */
            items: /* Message */ Message[];
            /**
             * Version
             */
            version: number;
            /**
             * Iscomplete
             * If false, too much changed: reload the messages.
             */
            isComplete: boolean;
        }
        /**
         * MessageDelete
         */
        export interface MessageDelete {
            /**
             * Messageid
             */
            messageId: string; // uuid
        }
        /**
         * MessagePage
         */
        export interface MessagePage {
            /**
             * Items
             */
            items: /* Message */ Message[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
            /**
             * Hasnewer
             */
            hasNewer: boolean;
            /**
             * Version
             * The `afterVersion` that returns every later change.
             */
            version: number;
        }
        /**
         * MessageReaction
         */
        export interface MessageReaction {
            /**
             * Userid
             */
            userId: string; // uuid
            /**
             * Emoji
             */
            emoji: string;
        }
        /**
         * MessageSend
         */
        export interface MessageSend {
            /**
             * Conversationid
             */
            conversationId: string; // uuid
            /**
             * Idempotencykey
             */
            idempotencyKey: string; // uuid
            /**
             * Body
             */
            body?: string;
            /**
             * Quotedid
             */
            quotedId?: /* Quotedid */ string /* uuid */ | null;
            /**
             * Dilemmaid
             */
            dilemmaId?: /* Dilemmaid */ string /* uuid */ | null;
            /**
             * Mediaid
             */
            mediaId?: /* Mediaid */ string /* uuid */ | null;
        }
        /**
         * MessageStatus
         */
        export type MessageStatus = "visible" | "deleted" | "hidden" | "unavailable";
        /**
         * MessageSummary
         * A message as a quote or preview. Only a `visible` message has content.
         *
         * `hidden` means hidden by a moderator. `unavailable` means that the sender is blocked or
         * suspended, or that the message is older than the viewer's membership.
         */
        export interface MessageSummary {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Sequence
             */
            sequence: number;
            status: /* MessageStatus */ MessageStatus;
            /**
             * Deletedforall
             */
            deletedForAll: boolean;
            sender: /* UserSummary */ UserSummary | null;
            /**
             * Body
             */
            body: string;
            media: /**
             * MediaItem
             * An uploaded photo, GIF or video. Its URLs are paths on this server.
             */
            MediaItem | null;
            /**
             * Dilemmaid
             */
            dilemmaId: /* Dilemmaid */ string /* uuid */ | null;
            /**
             * Createdat
             */
            createdAt: string; // date-time
        }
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
            password: string; // password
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
         * OptionCreate
         */
        export interface OptionCreate {
            /**
             * Label
             */
            label: string;
            /**
             * Mediaid
             */
            mediaId?: /* Mediaid */ string /* uuid */ | null;
        }
        /**
         * OptionResult
         */
        export interface OptionResult {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Votecount
             */
            voteCount: number;
            /**
             * Percent
             */
            percent: number;
        }
        /**
         * OtherSessions
         */
        export interface OtherSessions {
            /**
             * Count
             */
            count: number;
        }
        /**
         * Outcome
         */
        export interface Outcome {
            /**
             * Optionid
             */
            optionId: string; // uuid
            /**
             * Note
             */
            note: /* Note */ string | null;
        }
        /**
         * OutcomeUpdate
         */
        export interface OutcomeUpdate {
            /**
             * Optionid
             */
            optionId: string; // uuid
            /**
             * Note
             */
            note?: /* Note */ string | null;
        }
        /**
         * Page[CommentThread]
         */
        export interface PageCommentThread {
            /**
             * Items
             */
            items: /**
             * CommentThread
             * A top-level comment and its first replies.
             */
            CommentThread[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
        }
        /**
         * Page[CommentView]
         */
        export interface PageCommentView {
            /**
             * Items
             */
            items: /**
             * CommentView
             * A comment that the viewer may not read is a placeholder: no author, text or likes.
             */
            CommentView[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
        }
        /**
         * Page[ConversationDetail]
         */
        export interface PageConversationDetail {
            /**
             * Items
             */
            items: /* ConversationDetail */ ConversationDetail[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
        }
        /**
         * Page[DilemmaCard]
         */
        export interface PageDilemmaCard {
            /**
             * Items
             */
            items: /**
             * DilemmaCard
             * A dilemma as one viewer sees it.
             */
            DilemmaCard[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
        }
        /**
         * Page[LogEntry]
         */
        export interface PageLogEntry {
            /**
             * Items
             */
            items: /* LogEntry */ LogEntry[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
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
         * Page[QueueItem]
         */
        export interface PageQueueItem {
            /**
             * Items
             */
            items: /* QueueItem */ QueueItem[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
        }
        /**
         * Page[UserListItem]
         */
        export interface PageUserListItem {
            /**
             * Items
             */
            items: /* UserListItem */ UserListItem[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
        }
        /**
         * Page[UserSummary]
         */
        export interface PageUserSummary {
            /**
             * Items
             */
            items: /* UserSummary */ UserSummary[];
            /**
             * Nextcursor
             */
            nextCursor: /* Nextcursor */ string | null;
        }
        /**
         * PasswordChangeRequest
         */
        export interface PasswordChangeRequest {
            /**
             * Currentpassword
             */
            currentPassword: string; // password
            /**
             * Newpassword
             */
            newPassword: string; // password
        }
        /**
         * PasswordResetConfirmation
         */
        export interface PasswordResetConfirmation {
            /**
             * Email
             */
            email: string; // email
            /**
             * Code
             */
            code: string; // ^[0-9]+$
            /**
             * Newpassword
             */
            newPassword: string; // password
        }
        /**
         * PasswordResetRequest
         */
        export interface PasswordResetRequest {
            /**
             * Email
             */
            email: string; // email
        }
        /**
         * PopularTag
         */
        export interface PopularTag {
            /**
             * Tag
             */
            tag: string;
            /**
             * Dilemmacount
             */
            dilemmaCount: number;
        }
        /**
         * PopularTags
         */
        export interface PopularTags {
            /**
             * Items
             */
            items: /* PopularTag */ PopularTag[];
        }
        /**
         * PresenceChange
         */
        export interface PresenceChange {
            /**
             * Userid
             */
            userId: string; // uuid
            /**
             * Online
             */
            online: boolean;
        }
        /**
         * PresencePing
         */
        export interface PresencePing {
        }
        /**
         * Profile
         */
        export interface Profile {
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
             * Isfollowing
             */
            isFollowing: boolean;
            /**
             * Bio
             */
            bio: string;
            /**
             * Aura
             */
            aura: number;
            /**
             * Followercount
             */
            followerCount: number;
            /**
             * Followingcount
             */
            followingCount: number;
            /**
             * Isfollowedby
             */
            isFollowedBy: boolean;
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
         * QueueCount
         */
        export interface QueueCount {
            /**
             * Count
             */
            count: number;
        }
        /**
         * QueueItem
         */
        export interface QueueItem {
            targetKind: /* TargetKind */ TargetKind;
            /**
             * Targetid
             */
            targetId: string; // uuid
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Isunderage
             */
            isUnderage: boolean;
            /**
             * Reportercount
             */
            reporterCount: number;
            /**
             * Openedat
             */
            openedAt: string; // date-time
            preview: /**
             * TargetSnapshot
             * A target at the time of a report. The media URLs require a moderator's token.
             */
            TargetSnapshot;
            /**
             * Reasoncounts
             */
            reasonCounts: /* ReasonCount */ ReasonCount[];
            /**
             * Reports
             */
            reports: /**
             * QueueReport
             * It names no reporter.
             */
            QueueReport[];
            authorHistory: /**
             * AuthorHistory
             * The counts leave out undone actions.
             */
            AuthorHistory;
        }
        /**
         * QueueReport
         * It names no reporter.
         */
        export interface QueueReport {
            /**
             * Id
             */
            id: string; // uuid
            reason: /* ReportReason */ ReportReason;
            /**
             * Note
             */
            note: /* Note */ string | null;
            /**
             * Createdat
             */
            createdAt: string; // date-time
            changedPreview: /**
             * TargetSnapshot
             * A target at the time of a report. The media URLs require a moderator's token.
             */
            TargetSnapshot | null;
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
         * ReactionSet
         */
        export interface ReactionSet {
            /**
             * Messageid
             */
            messageId: string; // uuid
            /**
             * Emoji
             */
            emoji: /* Emoji */ string | null;
        }
        /**
         * ReadPosition
         */
        export interface ReadPosition {
            /**
             * Conversationid
             */
            conversationId: string; // uuid
            /**
             * Userid
             */
            userId: string; // uuid
            /**
             * Sequence
             */
            sequence: number;
        }
        /**
         * ReadPositionUpdate
         */
        export interface ReadPositionUpdate {
            /**
             * Sequence
             */
            sequence: number;
        }
        /**
         * ReasonCount
         */
        export interface ReasonCount {
            reason: /* ReportReason */ ReportReason;
            /**
             * Count
             */
            count: number;
        }
        /**
         * ReportReason
         */
        export type ReportReason = "spam" | "harassment" | "nudity" | "underage" | "other";
        /**
         * ReportReceipt
         */
        export interface ReportReceipt {
            /**
             * Id
             */
            id: string; // uuid
        }
        /**
         * ReportRequest
         */
        export interface ReportRequest {
            targetKind: /* TargetKind */ TargetKind;
            /**
             * Targetid
             */
            targetId: string; // uuid
            reason: /* ReportReason */ ReportReason;
            /**
             * Note
             */
            note?: /* Note */ string | null;
        }
        /**
         * Results
         */
        export interface Results {
            /**
             * Options
             */
            options: /* OptionResult */ OptionResult[];
            significance: /* Significance */ Significance;
            /**
             * Leadingoptionids
             */
            leadingOptionIds: string /* uuid */[];
            viewerAgreement: /**
             * Agreement
             * Whether the viewer's option leads alone, trails, or shares the lead.
             */
            Agreement | null;
        }
        /**
         * ResultsSubscription
         */
        export interface ResultsSubscription {
            /**
             * Dilemmaid
             */
            dilemmaId: string; // uuid
        }
        /**
         * ResultsUpdate
         */
        export interface ResultsUpdate {
            /**
             * Dilemmaid
             */
            dilemmaId: string; // uuid
            state: /* DilemmaState */ DilemmaState;
            /**
             * Closesat
             */
            closesAt: string; // date-time
            /**
             * Votecount
             */
            voteCount: number;
            outcome: /* Outcome */ Outcome | null;
            results: /* Results */ Results | null;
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
         * ShareLinkDetails
         */
        export interface ShareLinkDetails {
            /**
             * Id
             */
            id: string; // uuid
            /**
             * Url
             */
            url: string;
            /**
             * Dilemmaid
             */
            dilemmaId: string; // uuid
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
            password: string; // password
        }
        /**
         * Significance
         */
        export type Significance = "insufficient_votes" | "none" | "weak" | "strong";
        /**
         * SupportContact
         */
        export interface SupportContact {
            /**
             * Email
             */
            email: string;
        }
        /**
         * TargetKind
         */
        export type TargetKind = "dilemma" | "comment" | "user" | "message";
        /**
         * TargetSnapshot
         * A target at the time of a report. The media URLs require a moderator's token.
         */
        export interface TargetSnapshot {
            /**
             * Authorhandle
             */
            authorHandle: string;
            /**
             * Authordisplayname
             */
            authorDisplayName: string;
            /**
             * Text
             */
            text: string;
            /**
             * Media
             */
            media: /**
             * MediaItem
             * An uploaded photo, GIF or video. Its URLs are paths on this server.
             */
            MediaItem[];
            /**
             * Options
             */
            options: string[];
            /**
             * Tags
             */
            tags: string[];
            /**
             * Outcomenote
             */
            outcomeNote: /* Outcomenote */ string | null;
            /**
             * Dilemmatext
             */
            dilemmaText: /* Dilemmatext */ string | null;
        }
        /**
         * TypingActivity
         */
        export interface TypingActivity {
            /**
             * Conversationid
             */
            conversationId: string; // uuid
            /**
             * Userid
             */
            userId: string; // uuid
        }
        /**
         * TypingSend
         */
        export interface TypingSend {
            /**
             * Conversationid
             */
            conversationId: string; // uuid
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
         * UserListItem
         */
        export interface UserListItem {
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
             * Isfollowing
             */
            isFollowing: boolean;
        }
        /**
         * UserStatus
         */
        export type UserStatus = "active" | "suspended" | "deleted";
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
        /**
         * Visibility
         */
        export type Visibility = "public" | "unlisted";
        /**
         * VoteCreate
         */
        export interface VoteCreate {
            /**
             * Optionid
             */
            optionId: string; // uuid
            /**
             * Shareid
             */
            shareId?: /* Shareid */ string /* uuid */ | null;
        }
    }
}
declare namespace Paths {
    namespace AcceptRequest {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /* ConversationDetail */ Components.Schemas.ConversationDetail;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace AddMembers {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export type RequestBody = /* MembersAdd */ Components.Schemas.MembersAdd;
        namespace Responses {
            export type $200 = /* ConversationDetail */ Components.Schemas.ConversationDetail;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ApplyModerationAction {
        export type RequestBody = /* ActionRequest */ Components.Schemas.ActionRequest;
        namespace Responses {
            export type $201 = /* LogEntry */ Components.Schemas.LogEntry;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace BlockUser {
        namespace Parameters {
            /**
             * Handle
             */
            export type Handle = string;
        }
        export interface PathParameters {
            handle: /* Handle */ Parameters.Handle;
        }
        namespace Responses {
            export type $200 = /**
             * BlockStatus
             * The part of a profile that the list of blocked users also shows.
             */
            Components.Schemas.BlockStatus;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace CastVote {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export type RequestBody = /* VoteCreate */ Components.Schemas.VoteCreate;
        namespace Responses {
            export type $200 = /**
             * DilemmaCard
             * A dilemma as one viewer sees it.
             */
            Components.Schemas.DilemmaCard;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ChangePassword {
        export type RequestBody = /* PasswordChangeRequest */ Components.Schemas.PasswordChangeRequest;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace CloseDilemma {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /**
             * DilemmaCard
             * A dilemma as one viewer sees it.
             */
            Components.Schemas.DilemmaCard;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ConfirmPasswordReset {
        export type RequestBody = /* PasswordResetConfirmation */ Components.Schemas.PasswordResetConfirmation;
        namespace Responses {
            export type $200 = /* SessionToken */ Components.Schemas.SessionToken;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace CountModerationQueue {
        namespace Responses {
            export type $200 = /* QueueCount */ Components.Schemas.QueueCount;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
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
    namespace CreateComment {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export type RequestBody = /* CommentCreate */ Components.Schemas.CommentCreate;
        namespace Responses {
            export type $201 = /**
             * CommentView
             * A comment that the viewer may not read is a placeholder: no author, text or likes.
             */
            Components.Schemas.CommentView;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace CreateConversation {
        export type RequestBody = /* ConversationCreate */ Components.Schemas.ConversationCreate;
        namespace Responses {
            export type $201 = /* ConversationDetail */ Components.Schemas.ConversationDetail;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace CreateDilemma {
        export type RequestBody = /* DilemmaCreate */ Components.Schemas.DilemmaCreate;
        namespace Responses {
            export type $201 = /**
             * DilemmaCard
             * A dilemma as one viewer sees it.
             */
            Components.Schemas.DilemmaCard;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace CreateReport {
        export type RequestBody = /* ReportRequest */ Components.Schemas.ReportRequest;
        namespace Responses {
            export type $201 = /* ReportReceipt */ Components.Schemas.ReportReceipt;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace CreateShareLink {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $201 = /* ShareLinkDetails */ Components.Schemas.ShareLinkDetails;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace DeleteAccount {
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace DeleteComment {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace DeleteDilemma {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ExportAccount {
        namespace Responses {
            export type $200 = /**
             * AccountExport
             * What the user wrote and did, oldest first. It holds no one else's messages or votes.
             */
            Components.Schemas.AccountExport;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace FollowUser {
        namespace Parameters {
            /**
             * Handle
             */
            export type Handle = string;
        }
        export interface PathParameters {
            handle: /* Handle */ Parameters.Handle;
        }
        namespace Responses {
            export type $200 = /* Profile */ Components.Schemas.Profile;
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
    namespace GetAccountStatus {
        namespace Responses {
            export type $200 = /* AccountStatus */ Components.Schemas.AccountStatus;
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
    namespace GetComment {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /* CommentWithThread */ Components.Schemas.CommentWithThread;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetConversation {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /* ConversationDetail */ Components.Schemas.ConversationDetail;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetConversationCounts {
        namespace Responses {
            export type $200 = /* ConversationCounts */ Components.Schemas.ConversationCounts;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetDilemma {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /**
             * DilemmaCard
             * A dilemma as one viewer sees it.
             */
            Components.Schemas.DilemmaCard;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetEvidenceFile {
        namespace Parameters {
            export type FileName = /* FileName */ Components.Schemas.FileName;
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Mediaid
             */
            export type MediaId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            mediaId: /* Mediaid */ Parameters.MediaId /* uuid */;
            fileName: Parameters.FileName;
        }
        namespace Responses {
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetFeed {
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
            export type Tab = /* FeedTab */ Components.Schemas.FeedTab;
        }
        export interface QueryParameters {
            tab?: Parameters.Tab;
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[DilemmaCard] */ Components.Schemas.PageDilemmaCard;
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
    namespace GetInsights {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /* Insights */ Components.Schemas.Insights;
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
    namespace GetOtherSessions {
        namespace Responses {
            export type $200 = /* OtherSessions */ Components.Schemas.OtherSessions;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetProfile {
        namespace Parameters {
            /**
             * Handle
             */
            export type Handle = string;
        }
        export interface PathParameters {
            handle: /* Handle */ Parameters.Handle;
        }
        namespace Responses {
            export type $200 = /* Profile */ Components.Schemas.Profile;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetShareLink {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /* ShareLinkDetails */ Components.Schemas.ShareLinkDetails;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetSharePage {
        export interface HeaderParameters {
            "accept-language"?: /* Accept-Language */ Parameters.AcceptLanguage;
        }
        namespace Parameters {
            /**
             * Accept-Language
             */
            export type AcceptLanguage = string;
            /**
             * Shareid
             */
            export type ShareId = string;
        }
        export interface PathParameters {
            shareId: /* Shareid */ Parameters.ShareId;
        }
        namespace Responses {
            export type $200 = any;
            export type $404 = any;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace GetSupportContact {
        namespace Responses {
            export type $200 = /* SupportContact */ Components.Schemas.SupportContact;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace LeaveConversation {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace LikeComment {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /**
             * CommentView
             * A comment that the viewer may not read is a placeholder: no author, text or likes.
             */
            Components.Schemas.CommentView;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListBlockedUsers {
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
            export type $200 = /* Page[UserSummary] */ Components.Schemas.PageUserSummary;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListComments {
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
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export interface QueryParameters {
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[CommentThread] */ Components.Schemas.PageCommentThread;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListConversations {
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
            /**
             * State
             */
            export type State = "active" | "request";
        }
        export interface QueryParameters {
            state?: /* State */ Parameters.State;
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[ConversationDetail] */ Components.Schemas.PageConversationDetail;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListDilemmasNeedingVotes {
        namespace Responses {
            export type $200 = /* Page[DilemmaCard] */ Components.Schemas.PageDilemmaCard;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListFollowers {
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
            /**
             * Handle
             */
            export type Handle = string;
        }
        export interface PathParameters {
            handle: /* Handle */ Parameters.Handle;
        }
        export interface QueryParameters {
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[UserListItem] */ Components.Schemas.PageUserListItem;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListFollowing {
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
            /**
             * Handle
             */
            export type Handle = string;
        }
        export interface PathParameters {
            handle: /* Handle */ Parameters.Handle;
        }
        export interface QueryParameters {
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[UserListItem] */ Components.Schemas.PageUserListItem;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListMentionSuggestions {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Query
             * The start of a handle or of a name, in any letter case
             */
            export type Query = string;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export interface QueryParameters {
            query?: /**
             * Query
             * The start of a handle or of a name, in any letter case
             */
            Parameters.Query;
        }
        namespace Responses {
            export type $200 = /* Page[UserSummary] */ Components.Schemas.PageUserSummary;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListMessageChanges {
        namespace Parameters {
            /**
             * Afterversion
             */
            export type AfterVersion = number;
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export interface QueryParameters {
            afterVersion: /* Afterversion */ Parameters.AfterVersion;
        }
        namespace Responses {
            export type $200 = /* MessageChanges */ Components.Schemas.MessageChanges;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListMessages {
        namespace Parameters {
            /**
             * After
             */
            export type After = /* After */ number | null;
            /**
             * Around
             */
            export type Around = /* Around */ number | null;
            /**
             * Before
             */
            export type Before = /* Before */ number | null;
            /**
             * Cursor
             */
            export type Cursor = /* Cursor */ string | null;
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Limit
             */
            export type Limit = number;
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export interface QueryParameters {
            cursor?: /* Cursor */ Parameters.Cursor;
            before?: /* Before */ Parameters.Before;
            after?: /* After */ Parameters.After;
            around?: /* Around */ Parameters.Around;
            limit?: /* Limit */ Parameters.Limit;
        }
        namespace Responses {
            export type $200 = /* MessagePage */ Components.Schemas.MessagePage;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListModerationActions {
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
            export type $200 = /* Page[LogEntry] */ Components.Schemas.PageLogEntry;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListModerationQueue {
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
            export type $200 = /* Page[QueueItem] */ Components.Schemas.PageQueueItem;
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
    namespace ListPopularTags {
        namespace Parameters {
            /**
             * Prefix
             */
            export type Prefix = string;
        }
        export interface QueryParameters {
            prefix?: /* Prefix */ Parameters.Prefix;
        }
        namespace Responses {
            export type $200 = /* PopularTags */ Components.Schemas.PopularTags;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListReplies {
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
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export interface QueryParameters {
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[CommentView] */ Components.Schemas.PageCommentView;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListSavedDilemmas {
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
            export type $200 = /* Page[DilemmaCard] */ Components.Schemas.PageDilemmaCard;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListSuggestedUsers {
        namespace Responses {
            export type $200 = /* Page[UserListItem] */ Components.Schemas.PageUserListItem;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListUserDilemmas {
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
            /**
             * Handle
             */
            export type Handle = string;
        }
        export interface PathParameters {
            handle: /* Handle */ Parameters.Handle;
        }
        export interface QueryParameters {
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[DilemmaCard] */ Components.Schemas.PageDilemmaCard;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace ListVotedDilemmas {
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
            export type $200 = /* Page[DilemmaCard] */ Components.Schemas.PageDilemmaCard;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace MarkConversationRead {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export type RequestBody = /* ReadPositionUpdate */ Components.Schemas.ReadPositionUpdate;
        namespace Responses {
            export interface $204 {
            }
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
    namespace RemoveHiddenMembers {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace RemoveMember {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
            /**
             * Userid
             */
            export type UserId = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
            userId: /* Userid */ Parameters.UserId /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace RenameGroup {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export type RequestBody = /* ConversationUpdate */ Components.Schemas.ConversationUpdate;
        namespace Responses {
            export type $200 = /* ConversationDetail */ Components.Schemas.ConversationDetail;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace RequestPasswordReset {
        export type RequestBody = /* PasswordResetRequest */ Components.Schemas.PasswordResetRequest;
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace RevokeOtherSessions {
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace SaveDilemma {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export interface $204 {
            }
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace SearchDilemmas {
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
            /**
             * Tag
             */
            export type Tag = string;
        }
        export interface QueryParameters {
            tag: /* Tag */ Parameters.Tag;
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[DilemmaCard] */ Components.Schemas.PageDilemmaCard;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace SearchFollowing {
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
            /**
             * Query
             * The start of a handle or of a name, in any letter case
             */
            export type Query = string;
        }
        export interface QueryParameters {
            query?: /**
             * Query
             * The start of a handle or of a name, in any letter case
             */
            Parameters.Query;
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[UserListItem] */ Components.Schemas.PageUserListItem;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace SearchUsers {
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
            /**
             * Query
             * The start of a handle or of a name, in any letter case
             */
            export type Query = string;
        }
        export interface QueryParameters {
            query: /**
             * Query
             * The start of a handle or of a name, in any letter case
             */
            Parameters.Query;
            cursor?: /**
             * Cursor
             * `nextCursor` of the previous page
             */
            Parameters.Cursor;
        }
        namespace Responses {
            export type $200 = /* Page[UserListItem] */ Components.Schemas.PageUserListItem;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace SetOutcome {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        export type RequestBody = /* OutcomeUpdate */ Components.Schemas.OutcomeUpdate;
        namespace Responses {
            export type $200 = /**
             * DilemmaCard
             * A dilemma as one viewer sees it.
             */
            Components.Schemas.DilemmaCard;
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
    namespace UnblockUser {
        namespace Parameters {
            /**
             * Handle
             */
            export type Handle = string;
        }
        export interface PathParameters {
            handle: /* Handle */ Parameters.Handle;
        }
        namespace Responses {
            export type $200 = /**
             * BlockStatus
             * The part of a profile that the list of blocked users also shows.
             */
            Components.Schemas.BlockStatus;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace UndoModerationAction {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /* LogEntry */ Components.Schemas.LogEntry;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace UnfollowUser {
        namespace Parameters {
            /**
             * Handle
             */
            export type Handle = string;
        }
        export interface PathParameters {
            handle: /* Handle */ Parameters.Handle;
        }
        namespace Responses {
            export type $200 = /* Profile */ Components.Schemas.Profile;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace UnlikeComment {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
        namespace Responses {
            export type $200 = /**
             * CommentView
             * A comment that the viewer may not read is a placeholder: no author, text or likes.
             */
            Components.Schemas.CommentView;
            export type $4XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
            export type $5XX = /* ErrorResponse */ Components.Schemas.ErrorResponse;
        }
    }
    namespace UnsaveDilemma {
        namespace Parameters {
            /**
             * Id
             */
            export type Id = string; // uuid
        }
        export interface PathParameters {
            id: /* Id */ Parameters.Id /* uuid */;
        }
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
         * A field that is absent or null keeps its value, except that a null `avatarMediaId`
         * removes the avatar.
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
   * getFeed - Get Feed
   */
  'getFeed'(
    parameters?: Parameters<Paths.GetFeed.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetFeed.Responses.$200>
  /**
   * listDilemmasNeedingVotes - List Dilemmas Needing Votes
   */
  'listDilemmasNeedingVotes'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListDilemmasNeedingVotes.Responses.$200>
  /**
   * listSavedDilemmas - List Saved Dilemmas
   */
  'listSavedDilemmas'(
    parameters?: Parameters<Paths.ListSavedDilemmas.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListSavedDilemmas.Responses.$200>
  /**
   * listVotedDilemmas - List Voted Dilemmas
   */
  'listVotedDilemmas'(
    parameters?: Parameters<Paths.ListVotedDilemmas.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListVotedDilemmas.Responses.$200>
  /**
   * listUserDilemmas - List User Dilemmas
   */
  'listUserDilemmas'(
    parameters?: Parameters<Paths.ListUserDilemmas.QueryParameters & Paths.ListUserDilemmas.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListUserDilemmas.Responses.$200>
  /**
   * searchDilemmas - Search Dilemmas
   */
  'searchDilemmas'(
    parameters?: Parameters<Paths.SearchDilemmas.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SearchDilemmas.Responses.$200>
  /**
   * listPopularTags - List Popular Tags
   */
  'listPopularTags'(
    parameters?: Parameters<Paths.ListPopularTags.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListPopularTags.Responses.$200>
  /**
   * castVote - Cast Vote
   */
  'castVote'(
    parameters?: Parameters<Paths.CastVote.PathParameters> | null,
    data?: Paths.CastVote.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CastVote.Responses.$200>
  /**
   * createDilemma - Create Dilemma
   */
  'createDilemma'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.CreateDilemma.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateDilemma.Responses.$201>
  /**
   * getDilemma - Get Dilemma
   */
  'getDilemma'(
    parameters?: Parameters<Paths.GetDilemma.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetDilemma.Responses.$200>
  /**
   * deleteDilemma - Delete Dilemma
   */
  'deleteDilemma'(
    parameters?: Parameters<Paths.DeleteDilemma.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteDilemma.Responses.$204>
  /**
   * closeDilemma - Close Dilemma
   */
  'closeDilemma'(
    parameters?: Parameters<Paths.CloseDilemma.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CloseDilemma.Responses.$200>
  /**
   * setOutcome - Set Outcome
   */
  'setOutcome'(
    parameters?: Parameters<Paths.SetOutcome.PathParameters> | null,
    data?: Paths.SetOutcome.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SetOutcome.Responses.$200>
  /**
   * getInsights - Get Insights
   */
  'getInsights'(
    parameters?: Parameters<Paths.GetInsights.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetInsights.Responses.$200>
  /**
   * saveDilemma - Save Dilemma
   */
  'saveDilemma'(
    parameters?: Parameters<Paths.SaveDilemma.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SaveDilemma.Responses.$204>
  /**
   * unsaveDilemma - Unsave Dilemma
   */
  'unsaveDilemma'(
    parameters?: Parameters<Paths.UnsaveDilemma.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UnsaveDilemma.Responses.$204>
  /**
   * createShareLink - Create Share Link
   */
  'createShareLink'(
    parameters?: Parameters<Paths.CreateShareLink.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateShareLink.Responses.$201>
  /**
   * getShareLink - Get Share Link
   */
  'getShareLink'(
    parameters?: Parameters<Paths.GetShareLink.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetShareLink.Responses.$200>
  /**
   * getSharePage - Get Share Page
   */
  'getSharePage'(
    parameters?: Parameters<Paths.GetSharePage.HeaderParameters & Paths.GetSharePage.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetSharePage.Responses.$200>
  /**
   * listComments - List Comments
   * 
   * Top-level comments by score. Later pages keep the order that the first page had.
   */
  'listComments'(
    parameters?: Parameters<Paths.ListComments.QueryParameters & Paths.ListComments.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListComments.Responses.$200>
  /**
   * createComment - Create Comment
   */
  'createComment'(
    parameters?: Parameters<Paths.CreateComment.PathParameters> | null,
    data?: Paths.CreateComment.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateComment.Responses.$201>
  /**
   * listMentionSuggestions - List Mention Suggestions
   */
  'listMentionSuggestions'(
    parameters?: Parameters<Paths.ListMentionSuggestions.QueryParameters & Paths.ListMentionSuggestions.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListMentionSuggestions.Responses.$200>
  /**
   * getComment - Get Comment
   */
  'getComment'(
    parameters?: Parameters<Paths.GetComment.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetComment.Responses.$200>
  /**
   * deleteComment - Delete Comment
   */
  'deleteComment'(
    parameters?: Parameters<Paths.DeleteComment.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteComment.Responses.$204>
  /**
   * listReplies - List Replies
   * 
   * Oldest first.
   */
  'listReplies'(
    parameters?: Parameters<Paths.ListReplies.QueryParameters & Paths.ListReplies.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListReplies.Responses.$200>
  /**
   * likeComment - Like Comment
   */
  'likeComment'(
    parameters?: Parameters<Paths.LikeComment.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.LikeComment.Responses.$200>
  /**
   * unlikeComment - Unlike Comment
   */
  'unlikeComment'(
    parameters?: Parameters<Paths.UnlikeComment.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UnlikeComment.Responses.$200>
  /**
   * listConversations - List Conversations
   */
  'listConversations'(
    parameters?: Parameters<Paths.ListConversations.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListConversations.Responses.$200>
  /**
   * createConversation - Create Conversation
   * 
   * One member opens the pair's direct conversation; more create a group, which needs `name`.
   */
  'createConversation'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.CreateConversation.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateConversation.Responses.$201>
  /**
   * getConversationCounts - Get Conversation Counts
   */
  'getConversationCounts'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetConversationCounts.Responses.$200>
  /**
   * getConversation - Get Conversation
   */
  'getConversation'(
    parameters?: Parameters<Paths.GetConversation.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetConversation.Responses.$200>
  /**
   * renameGroup - Rename Group
   */
  'renameGroup'(
    parameters?: Parameters<Paths.RenameGroup.PathParameters> | null,
    data?: Paths.RenameGroup.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RenameGroup.Responses.$200>
  /**
   * leaveConversation - Leave Conversation
   * 
   * Leave a group, or delete a request or direct conversation for the signed-in user alone.
   */
  'leaveConversation'(
    parameters?: Parameters<Paths.LeaveConversation.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.LeaveConversation.Responses.$204>
  /**
   * acceptRequest - Accept Request
   */
  'acceptRequest'(
    parameters?: Parameters<Paths.AcceptRequest.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.AcceptRequest.Responses.$200>
  /**
   * markConversationRead - Mark Conversation Read
   */
  'markConversationRead'(
    parameters?: Parameters<Paths.MarkConversationRead.PathParameters> | null,
    data?: Paths.MarkConversationRead.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.MarkConversationRead.Responses.$204>
  /**
   * addMembers - Add Members
   */
  'addMembers'(
    parameters?: Parameters<Paths.AddMembers.PathParameters> | null,
    data?: Paths.AddMembers.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.AddMembers.Responses.$200>
  /**
   * removeMember - Remove Member
   */
  'removeMember'(
    parameters?: Parameters<Paths.RemoveMember.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RemoveMember.Responses.$204>
  /**
   * removeHiddenMembers - Remove Hidden Members
   * 
   * Remove the members whom `members` leaves out because of a block or suspension.
   */
  'removeHiddenMembers'(
    parameters?: Parameters<Paths.RemoveHiddenMembers.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RemoveHiddenMembers.Responses.$204>
  /**
   * listMessages - List Messages
   * 
   * Newest first. `before`, `after` and `around` take a message's `sequence`.
   */
  'listMessages'(
    parameters?: Parameters<Paths.ListMessages.QueryParameters & Paths.ListMessages.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListMessages.Responses.$200>
  /**
   * listMessageChanges - List Message Changes
   * 
   * The messages that were sent, deleted, hidden or reacted to since `afterVersion`.
   */
  'listMessageChanges'(
    parameters?: Parameters<Paths.ListMessageChanges.QueryParameters & Paths.ListMessageChanges.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListMessageChanges.Responses.$200>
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
   * getProfile - Get Profile
   */
  'getProfile'(
    parameters?: Parameters<Paths.GetProfile.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetProfile.Responses.$200>
  /**
   * searchUsers - Search Users
   */
  'searchUsers'(
    parameters?: Parameters<Paths.SearchUsers.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SearchUsers.Responses.$200>
  /**
   * listSuggestedUsers - List Suggested Users
   */
  'listSuggestedUsers'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListSuggestedUsers.Responses.$200>
  /**
   * followUser - Follow User
   */
  'followUser'(
    parameters?: Parameters<Paths.FollowUser.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.FollowUser.Responses.$200>
  /**
   * unfollowUser - Unfollow User
   */
  'unfollowUser'(
    parameters?: Parameters<Paths.UnfollowUser.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UnfollowUser.Responses.$200>
  /**
   * blockUser - Block User
   */
  'blockUser'(
    parameters?: Parameters<Paths.BlockUser.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.BlockUser.Responses.$200>
  /**
   * unblockUser - Unblock User
   */
  'unblockUser'(
    parameters?: Parameters<Paths.UnblockUser.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UnblockUser.Responses.$200>
  /**
   * listFollowers - List Followers
   */
  'listFollowers'(
    parameters?: Parameters<Paths.ListFollowers.QueryParameters & Paths.ListFollowers.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListFollowers.Responses.$200>
  /**
   * listFollowing - List Following
   */
  'listFollowing'(
    parameters?: Parameters<Paths.ListFollowing.QueryParameters & Paths.ListFollowing.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListFollowing.Responses.$200>
  /**
   * searchFollowing - Search Following
   * 
   * The people whom the signed-in user follows. An empty `query` lists them all.
   */
  'searchFollowing'(
    parameters?: Parameters<Paths.SearchFollowing.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.SearchFollowing.Responses.$200>
  /**
   * listBlockedUsers - List Blocked Users
   */
  'listBlockedUsers'(
    parameters?: Parameters<Paths.ListBlockedUsers.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListBlockedUsers.Responses.$200>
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
   * deleteAccount - Delete Account
   */
  'deleteAccount'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.DeleteAccount.Responses.$204>
  /**
   * exportAccount - Export Account
   */
  'exportAccount'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ExportAccount.Responses.$200>
  /**
   * getAccountStatus - Get Account Status
   * 
   * Also answers a suspended user, with the reason.
   */
  'getAccountStatus'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetAccountStatus.Responses.$200>
  /**
   * getSupportContact - Get Support Contact
   */
  'getSupportContact'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetSupportContact.Responses.$200>
  /**
   * requestPasswordReset - Request Password Reset
   * 
   * Email a code. The response is the same whether or not `email` has an account.
   */
  'requestPasswordReset'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.RequestPasswordReset.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RequestPasswordReset.Responses.$204>
  /**
   * confirmPasswordReset - Confirm Password Reset
   * 
   * Set the password, revoke every session, and start a new one.
   */
  'confirmPasswordReset'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.ConfirmPasswordReset.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ConfirmPasswordReset.Responses.$200>
  /**
   * changePassword - Change Password
   * 
   * Set the password and revoke the other sessions.
   */
  'changePassword'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.ChangePassword.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ChangePassword.Responses.$204>
  /**
   * getOtherSessions - Get Other Sessions
   */
  'getOtherSessions'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.GetOtherSessions.Responses.$200>
  /**
   * revokeOtherSessions - Revoke Other Sessions
   */
  'revokeOtherSessions'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.RevokeOtherSessions.Responses.$204>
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
   * createReport - Create Report
   */
  'createReport'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.CreateReport.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CreateReport.Responses.$201>
  /**
   * listModerationQueue - List Queue
   * 
   * Underage reports come first, then the targets with the most reporters, then the oldest.
   */
  'listModerationQueue'(
    parameters?: Parameters<Paths.ListModerationQueue.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListModerationQueue.Responses.$200>
  /**
   * countModerationQueue - Count Queue Items
   */
  'countModerationQueue'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.CountModerationQueue.Responses.$200>
  /**
   * listModerationActions - List Actions
   */
  'listModerationActions'(
    parameters?: Parameters<Paths.ListModerationActions.QueryParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ListModerationActions.Responses.$200>
  /**
   * applyModerationAction - Apply Action
   * 
   * Resolve every open report on the target.
   * 
   * If they are already resolved, the same action returns the existing entry, and a different
   * action returns 409 `already_resolved`.
   */
  'applyModerationAction'(
    parameters?: Parameters<UnknownParamsObject> | null,
    data?: Paths.ApplyModerationAction.RequestBody,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.ApplyModerationAction.Responses.$201>
  /**
   * undoModerationAction - Undo Action
   * 
   * Reverse the action, and return its reports to the queue.
   */
  'undoModerationAction'(
    parameters?: Parameters<Paths.UndoModerationAction.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<Paths.UndoModerationAction.Responses.$200>
  /**
   * getEvidenceFile - Get Evidence File
   */
  'getEvidenceFile'(
    parameters?: Parameters<Paths.GetEvidenceFile.PathParameters> | null,
    data?: any,
    config?: AxiosRequestConfig  
  ): OperationResponse<any>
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
  ['/feed']: {
    /**
     * getFeed - Get Feed
     */
    'get'(
      parameters?: Parameters<Paths.GetFeed.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetFeed.Responses.$200>
  }
  ['/feed/needs-votes']: {
    /**
     * listDilemmasNeedingVotes - List Dilemmas Needing Votes
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListDilemmasNeedingVotes.Responses.$200>
  }
  ['/saved']: {
    /**
     * listSavedDilemmas - List Saved Dilemmas
     */
    'get'(
      parameters?: Parameters<Paths.ListSavedDilemmas.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListSavedDilemmas.Responses.$200>
  }
  ['/my-votes']: {
    /**
     * listVotedDilemmas - List Voted Dilemmas
     */
    'get'(
      parameters?: Parameters<Paths.ListVotedDilemmas.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListVotedDilemmas.Responses.$200>
  }
  ['/users/{handle}/dilemmas']: {
    /**
     * listUserDilemmas - List User Dilemmas
     */
    'get'(
      parameters?: Parameters<Paths.ListUserDilemmas.QueryParameters & Paths.ListUserDilemmas.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListUserDilemmas.Responses.$200>
  }
  ['/search/dilemmas']: {
    /**
     * searchDilemmas - Search Dilemmas
     */
    'get'(
      parameters?: Parameters<Paths.SearchDilemmas.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SearchDilemmas.Responses.$200>
  }
  ['/tags/popular']: {
    /**
     * listPopularTags - List Popular Tags
     */
    'get'(
      parameters?: Parameters<Paths.ListPopularTags.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListPopularTags.Responses.$200>
  }
  ['/dilemmas/{id}/vote']: {
    /**
     * castVote - Cast Vote
     */
    'post'(
      parameters?: Parameters<Paths.CastVote.PathParameters> | null,
      data?: Paths.CastVote.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CastVote.Responses.$200>
  }
  ['/dilemmas']: {
    /**
     * createDilemma - Create Dilemma
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.CreateDilemma.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateDilemma.Responses.$201>
  }
  ['/dilemmas/{id}']: {
    /**
     * getDilemma - Get Dilemma
     */
    'get'(
      parameters?: Parameters<Paths.GetDilemma.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetDilemma.Responses.$200>
    /**
     * deleteDilemma - Delete Dilemma
     */
    'delete'(
      parameters?: Parameters<Paths.DeleteDilemma.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteDilemma.Responses.$204>
  }
  ['/dilemmas/{id}/close']: {
    /**
     * closeDilemma - Close Dilemma
     */
    'post'(
      parameters?: Parameters<Paths.CloseDilemma.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CloseDilemma.Responses.$200>
  }
  ['/dilemmas/{id}/outcome']: {
    /**
     * setOutcome - Set Outcome
     */
    'put'(
      parameters?: Parameters<Paths.SetOutcome.PathParameters> | null,
      data?: Paths.SetOutcome.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SetOutcome.Responses.$200>
  }
  ['/dilemmas/{id}/insights']: {
    /**
     * getInsights - Get Insights
     */
    'get'(
      parameters?: Parameters<Paths.GetInsights.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetInsights.Responses.$200>
  }
  ['/dilemmas/{id}/save']: {
    /**
     * saveDilemma - Save Dilemma
     */
    'put'(
      parameters?: Parameters<Paths.SaveDilemma.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SaveDilemma.Responses.$204>
    /**
     * unsaveDilemma - Unsave Dilemma
     */
    'delete'(
      parameters?: Parameters<Paths.UnsaveDilemma.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UnsaveDilemma.Responses.$204>
  }
  ['/dilemmas/{id}/share-links']: {
    /**
     * createShareLink - Create Share Link
     */
    'post'(
      parameters?: Parameters<Paths.CreateShareLink.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateShareLink.Responses.$201>
  }
  ['/share-links/{id}']: {
    /**
     * getShareLink - Get Share Link
     */
    'get'(
      parameters?: Parameters<Paths.GetShareLink.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetShareLink.Responses.$200>
  }
  ['/s/{shareId}']: {
    /**
     * getSharePage - Get Share Page
     */
    'get'(
      parameters?: Parameters<Paths.GetSharePage.HeaderParameters & Paths.GetSharePage.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetSharePage.Responses.$200>
  }
  ['/dilemmas/{id}/comments']: {
    /**
     * listComments - List Comments
     * 
     * Top-level comments by score. Later pages keep the order that the first page had.
     */
    'get'(
      parameters?: Parameters<Paths.ListComments.QueryParameters & Paths.ListComments.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListComments.Responses.$200>
    /**
     * createComment - Create Comment
     */
    'post'(
      parameters?: Parameters<Paths.CreateComment.PathParameters> | null,
      data?: Paths.CreateComment.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateComment.Responses.$201>
  }
  ['/dilemmas/{id}/mention-suggestions']: {
    /**
     * listMentionSuggestions - List Mention Suggestions
     */
    'get'(
      parameters?: Parameters<Paths.ListMentionSuggestions.QueryParameters & Paths.ListMentionSuggestions.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListMentionSuggestions.Responses.$200>
  }
  ['/comments/{id}']: {
    /**
     * getComment - Get Comment
     */
    'get'(
      parameters?: Parameters<Paths.GetComment.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetComment.Responses.$200>
    /**
     * deleteComment - Delete Comment
     */
    'delete'(
      parameters?: Parameters<Paths.DeleteComment.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteComment.Responses.$204>
  }
  ['/comments/{id}/replies']: {
    /**
     * listReplies - List Replies
     * 
     * Oldest first.
     */
    'get'(
      parameters?: Parameters<Paths.ListReplies.QueryParameters & Paths.ListReplies.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListReplies.Responses.$200>
  }
  ['/comments/{id}/like']: {
    /**
     * likeComment - Like Comment
     */
    'put'(
      parameters?: Parameters<Paths.LikeComment.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.LikeComment.Responses.$200>
    /**
     * unlikeComment - Unlike Comment
     */
    'delete'(
      parameters?: Parameters<Paths.UnlikeComment.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UnlikeComment.Responses.$200>
  }
  ['/conversations']: {
    /**
     * listConversations - List Conversations
     */
    'get'(
      parameters?: Parameters<Paths.ListConversations.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListConversations.Responses.$200>
    /**
     * createConversation - Create Conversation
     * 
     * One member opens the pair's direct conversation; more create a group, which needs `name`.
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.CreateConversation.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateConversation.Responses.$201>
  }
  ['/conversations/counts']: {
    /**
     * getConversationCounts - Get Conversation Counts
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetConversationCounts.Responses.$200>
  }
  ['/conversations/{id}']: {
    /**
     * getConversation - Get Conversation
     */
    'get'(
      parameters?: Parameters<Paths.GetConversation.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetConversation.Responses.$200>
    /**
     * renameGroup - Rename Group
     */
    'patch'(
      parameters?: Parameters<Paths.RenameGroup.PathParameters> | null,
      data?: Paths.RenameGroup.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RenameGroup.Responses.$200>
    /**
     * leaveConversation - Leave Conversation
     * 
     * Leave a group, or delete a request or direct conversation for the signed-in user alone.
     */
    'delete'(
      parameters?: Parameters<Paths.LeaveConversation.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.LeaveConversation.Responses.$204>
  }
  ['/conversations/{id}/accept']: {
    /**
     * acceptRequest - Accept Request
     */
    'post'(
      parameters?: Parameters<Paths.AcceptRequest.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.AcceptRequest.Responses.$200>
  }
  ['/conversations/{id}/read']: {
    /**
     * markConversationRead - Mark Conversation Read
     */
    'put'(
      parameters?: Parameters<Paths.MarkConversationRead.PathParameters> | null,
      data?: Paths.MarkConversationRead.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.MarkConversationRead.Responses.$204>
  }
  ['/conversations/{id}/members']: {
    /**
     * addMembers - Add Members
     */
    'post'(
      parameters?: Parameters<Paths.AddMembers.PathParameters> | null,
      data?: Paths.AddMembers.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.AddMembers.Responses.$200>
  }
  ['/conversations/{id}/members/{userId}']: {
    /**
     * removeMember - Remove Member
     */
    'delete'(
      parameters?: Parameters<Paths.RemoveMember.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RemoveMember.Responses.$204>
  }
  ['/conversations/{id}/hidden-members']: {
    /**
     * removeHiddenMembers - Remove Hidden Members
     * 
     * Remove the members whom `members` leaves out because of a block or suspension.
     */
    'delete'(
      parameters?: Parameters<Paths.RemoveHiddenMembers.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RemoveHiddenMembers.Responses.$204>
  }
  ['/conversations/{id}/messages']: {
    /**
     * listMessages - List Messages
     * 
     * Newest first. `before`, `after` and `around` take a message's `sequence`.
     */
    'get'(
      parameters?: Parameters<Paths.ListMessages.QueryParameters & Paths.ListMessages.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListMessages.Responses.$200>
  }
  ['/conversations/{id}/message-changes']: {
    /**
     * listMessageChanges - List Message Changes
     * 
     * The messages that were sent, deleted, hidden or reacted to since `afterVersion`.
     */
    'get'(
      parameters?: Parameters<Paths.ListMessageChanges.QueryParameters & Paths.ListMessageChanges.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListMessageChanges.Responses.$200>
  }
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
  ['/users/{handle}']: {
    /**
     * getProfile - Get Profile
     */
    'get'(
      parameters?: Parameters<Paths.GetProfile.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetProfile.Responses.$200>
  }
  ['/search/users']: {
    /**
     * searchUsers - Search Users
     */
    'get'(
      parameters?: Parameters<Paths.SearchUsers.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SearchUsers.Responses.$200>
  }
  ['/suggested-users']: {
    /**
     * listSuggestedUsers - List Suggested Users
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListSuggestedUsers.Responses.$200>
  }
  ['/users/{handle}/follow']: {
    /**
     * followUser - Follow User
     */
    'put'(
      parameters?: Parameters<Paths.FollowUser.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.FollowUser.Responses.$200>
    /**
     * unfollowUser - Unfollow User
     */
    'delete'(
      parameters?: Parameters<Paths.UnfollowUser.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UnfollowUser.Responses.$200>
  }
  ['/users/{handle}/block']: {
    /**
     * blockUser - Block User
     */
    'put'(
      parameters?: Parameters<Paths.BlockUser.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.BlockUser.Responses.$200>
    /**
     * unblockUser - Unblock User
     */
    'delete'(
      parameters?: Parameters<Paths.UnblockUser.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UnblockUser.Responses.$200>
  }
  ['/users/{handle}/followers']: {
    /**
     * listFollowers - List Followers
     */
    'get'(
      parameters?: Parameters<Paths.ListFollowers.QueryParameters & Paths.ListFollowers.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListFollowers.Responses.$200>
  }
  ['/users/{handle}/following']: {
    /**
     * listFollowing - List Following
     */
    'get'(
      parameters?: Parameters<Paths.ListFollowing.QueryParameters & Paths.ListFollowing.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListFollowing.Responses.$200>
  }
  ['/following']: {
    /**
     * searchFollowing - Search Following
     * 
     * The people whom the signed-in user follows. An empty `query` lists them all.
     */
    'get'(
      parameters?: Parameters<Paths.SearchFollowing.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.SearchFollowing.Responses.$200>
  }
  ['/blocked-users']: {
    /**
     * listBlockedUsers - List Blocked Users
     */
    'get'(
      parameters?: Parameters<Paths.ListBlockedUsers.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListBlockedUsers.Responses.$200>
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
     * deleteAccount - Delete Account
     */
    'delete'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.DeleteAccount.Responses.$204>
    /**
     * updateAccount - Update Account
     */
    'patch'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.UpdateAccount.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UpdateAccount.Responses.$200>
  }
  ['/account/export']: {
    /**
     * exportAccount - Export Account
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ExportAccount.Responses.$200>
  }
  ['/account/status']: {
    /**
     * getAccountStatus - Get Account Status
     * 
     * Also answers a suspended user, with the reason.
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetAccountStatus.Responses.$200>
  }
  ['/support']: {
    /**
     * getSupportContact - Get Support Contact
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetSupportContact.Responses.$200>
  }
  ['/auth/password-reset']: {
    /**
     * requestPasswordReset - Request Password Reset
     * 
     * Email a code. The response is the same whether or not `email` has an account.
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.RequestPasswordReset.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RequestPasswordReset.Responses.$204>
  }
  ['/auth/password-reset/confirm']: {
    /**
     * confirmPasswordReset - Confirm Password Reset
     * 
     * Set the password, revoke every session, and start a new one.
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.ConfirmPasswordReset.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ConfirmPasswordReset.Responses.$200>
  }
  ['/account/password']: {
    /**
     * changePassword - Change Password
     * 
     * Set the password and revoke the other sessions.
     */
    'put'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.ChangePassword.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ChangePassword.Responses.$204>
  }
  ['/account/other-sessions']: {
    /**
     * getOtherSessions - Get Other Sessions
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.GetOtherSessions.Responses.$200>
    /**
     * revokeOtherSessions - Revoke Other Sessions
     */
    'delete'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.RevokeOtherSessions.Responses.$204>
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
  ['/reports']: {
    /**
     * createReport - Create Report
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.CreateReport.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CreateReport.Responses.$201>
  }
  ['/moderation/queue']: {
    /**
     * listModerationQueue - List Queue
     * 
     * Underage reports come first, then the targets with the most reporters, then the oldest.
     */
    'get'(
      parameters?: Parameters<Paths.ListModerationQueue.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListModerationQueue.Responses.$200>
  }
  ['/moderation/queue/count']: {
    /**
     * countModerationQueue - Count Queue Items
     */
    'get'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.CountModerationQueue.Responses.$200>
  }
  ['/moderation/actions']: {
    /**
     * applyModerationAction - Apply Action
     * 
     * Resolve every open report on the target.
     * 
     * If they are already resolved, the same action returns the existing entry, and a different
     * action returns 409 `already_resolved`.
     */
    'post'(
      parameters?: Parameters<UnknownParamsObject> | null,
      data?: Paths.ApplyModerationAction.RequestBody,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ApplyModerationAction.Responses.$201>
    /**
     * listModerationActions - List Actions
     */
    'get'(
      parameters?: Parameters<Paths.ListModerationActions.QueryParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.ListModerationActions.Responses.$200>
  }
  ['/moderation/actions/{id}/undo']: {
    /**
     * undoModerationAction - Undo Action
     * 
     * Reverse the action, and return its reports to the queue.
     */
    'post'(
      parameters?: Parameters<Paths.UndoModerationAction.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<Paths.UndoModerationAction.Responses.$200>
  }
  ['/moderation/cases/{id}/media/{mediaId}/{fileName}']: {
    /**
     * getEvidenceFile - Get Evidence File
     */
    'get'(
      parameters?: Parameters<Paths.GetEvidenceFile.PathParameters> | null,
      data?: any,
      config?: AxiosRequestConfig  
    ): OperationResponse<any>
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
export type AccountExport = Components.Schemas.AccountExport;
export type AccountStatus = Components.Schemas.AccountStatus;
export type AccountUpdate = Components.Schemas.AccountUpdate;
export type ActionKind = Components.Schemas.ActionKind;
export type ActionRequest = Components.Schemas.ActionRequest;
export type Agreement = Components.Schemas.Agreement;
export type AuraKind = Components.Schemas.AuraKind;
export type AuraRules = Components.Schemas.AuraRules;
export type AuraSource = Components.Schemas.AuraSource;
export type AuthorHistory = Components.Schemas.AuthorHistory;
export type BlockStatus = Components.Schemas.BlockStatus;
export type CommentCreate = Components.Schemas.CommentCreate;
export type CommentState = Components.Schemas.CommentState;
export type CommentThread = Components.Schemas.CommentThread;
export type CommentView = Components.Schemas.CommentView;
export type CommentWithThread = Components.Schemas.CommentWithThread;
export type ConversationChange = Components.Schemas.ConversationChange;
export type ConversationCounts = Components.Schemas.ConversationCounts;
export type ConversationCreate = Components.Schemas.ConversationCreate;
export type ConversationDetail = Components.Schemas.ConversationDetail;
export type ConversationKind = Components.Schemas.ConversationKind;
export type ConversationUpdate = Components.Schemas.ConversationUpdate;
export type Demographics = Components.Schemas.Demographics;
export type DilemmaCard = Components.Schemas.DilemmaCard;
export type DilemmaCreate = Components.Schemas.DilemmaCreate;
export type DilemmaOption = Components.Schemas.DilemmaOption;
export type DilemmaState = Components.Schemas.DilemmaState;
export type ErrorResponse = Components.Schemas.ErrorResponse;
export type ExportedAuraEvent = Components.Schemas.ExportedAuraEvent;
export type ExportedComment = Components.Schemas.ExportedComment;
export type ExportedConversation = Components.Schemas.ExportedConversation;
export type ExportedDilemma = Components.Schemas.ExportedDilemma;
export type ExportedDilemmaReference = Components.Schemas.ExportedDilemmaReference;
export type ExportedLike = Components.Schemas.ExportedLike;
export type ExportedMessage = Components.Schemas.ExportedMessage;
export type ExportedOption = Components.Schemas.ExportedOption;
export type ExportedReaction = Components.Schemas.ExportedReaction;
export type ExportedRecord = Components.Schemas.ExportedRecord;
export type ExportedRelationship = Components.Schemas.ExportedRelationship;
export type ExportedReport = Components.Schemas.ExportedReport;
export type ExportedUpload = Components.Schemas.ExportedUpload;
export type ExportedVote = Components.Schemas.ExportedVote;
export type FeedTab = Components.Schemas.FeedTab;
export type FileName = Components.Schemas.FileName;
export type Gender = Components.Schemas.Gender;
export type HandleAvailability = Components.Schemas.HandleAvailability;
export type Health = Components.Schemas.Health;
export type Histogram = Components.Schemas.Histogram;
export type HourlyVotes = Components.Schemas.HourlyVotes;
export type Insights = Components.Schemas.Insights;
export type Ladder = Components.Schemas.Ladder;
export type LadderEntry = Components.Schemas.LadderEntry;
export type LadderPeriod = Components.Schemas.LadderPeriod;
export type Locale = Components.Schemas.Locale;
export type LogEntry = Components.Schemas.LogEntry;
export type MediaItem = Components.Schemas.MediaItem;
export type MediaKind = Components.Schemas.MediaKind;
export type Member = Components.Schemas.Member;
export type MembersAdd = Components.Schemas.MembersAdd;
export type MembershipState = Components.Schemas.MembershipState;
export type Message = Components.Schemas.Message;
export type MessageChanges = Components.Schemas.MessageChanges;
export type MessageDelete = Components.Schemas.MessageDelete;
export type MessagePage = Components.Schemas.MessagePage;
export type MessageReaction = Components.Schemas.MessageReaction;
export type MessageSend = Components.Schemas.MessageSend;
export type MessageStatus = Components.Schemas.MessageStatus;
export type MessageSummary = Components.Schemas.MessageSummary;
export type NotificationKind = Components.Schemas.NotificationKind;
export type NotificationPublic = Components.Schemas.NotificationPublic;
export type NotificationReadRequest = Components.Schemas.NotificationReadRequest;
export type OnboardingRequest = Components.Schemas.OnboardingRequest;
export type OptionCreate = Components.Schemas.OptionCreate;
export type OptionResult = Components.Schemas.OptionResult;
export type OtherSessions = Components.Schemas.OtherSessions;
export type Outcome = Components.Schemas.Outcome;
export type OutcomeUpdate = Components.Schemas.OutcomeUpdate;
export type Page_CommentThread_ = Components.Schemas.PageCommentThread;
export type Page_CommentView_ = Components.Schemas.PageCommentView;
export type Page_ConversationDetail_ = Components.Schemas.PageConversationDetail;
export type Page_DilemmaCard_ = Components.Schemas.PageDilemmaCard;
export type Page_LogEntry_ = Components.Schemas.PageLogEntry;
export type Page_NotificationPublic_ = Components.Schemas.PageNotificationPublic;
export type Page_QueueItem_ = Components.Schemas.PageQueueItem;
export type Page_UserListItem_ = Components.Schemas.PageUserListItem;
export type Page_UserSummary_ = Components.Schemas.PageUserSummary;
export type PasswordChangeRequest = Components.Schemas.PasswordChangeRequest;
export type PasswordResetConfirmation = Components.Schemas.PasswordResetConfirmation;
export type PasswordResetRequest = Components.Schemas.PasswordResetRequest;
export type PopularTag = Components.Schemas.PopularTag;
export type PopularTags = Components.Schemas.PopularTags;
export type PresenceChange = Components.Schemas.PresenceChange;
export type PresencePing = Components.Schemas.PresencePing;
export type Profile = Components.Schemas.Profile;
export type PushTokenRegistration = Components.Schemas.PushTokenRegistration;
export type QueueCount = Components.Schemas.QueueCount;
export type QueueItem = Components.Schemas.QueueItem;
export type QueueReport = Components.Schemas.QueueReport;
export type Rank = Components.Schemas.Rank;
export type RankThreshold = Components.Schemas.RankThreshold;
export type ReactionSet = Components.Schemas.ReactionSet;
export type ReadPosition = Components.Schemas.ReadPosition;
export type ReadPositionUpdate = Components.Schemas.ReadPositionUpdate;
export type ReasonCount = Components.Schemas.ReasonCount;
export type ReportReason = Components.Schemas.ReportReason;
export type ReportReceipt = Components.Schemas.ReportReceipt;
export type ReportRequest = Components.Schemas.ReportRequest;
export type Results = Components.Schemas.Results;
export type ResultsSubscription = Components.Schemas.ResultsSubscription;
export type ResultsUpdate = Components.Schemas.ResultsUpdate;
export type Role = Components.Schemas.Role;
export type SessionToken = Components.Schemas.SessionToken;
export type ShareLinkDetails = Components.Schemas.ShareLinkDetails;
export type SignInRequest = Components.Schemas.SignInRequest;
export type Significance = Components.Schemas.Significance;
export type SupportContact = Components.Schemas.SupportContact;
export type TargetKind = Components.Schemas.TargetKind;
export type TargetSnapshot = Components.Schemas.TargetSnapshot;
export type TypingActivity = Components.Schemas.TypingActivity;
export type TypingSend = Components.Schemas.TypingSend;
export type UnreadNotificationCount = Components.Schemas.UnreadNotificationCount;
export type UserListItem = Components.Schemas.UserListItem;
export type UserStatus = Components.Schemas.UserStatus;
export type UserSummary = Components.Schemas.UserSummary;
export type Visibility = Components.Schemas.Visibility;
export type VoteCreate = Components.Schemas.VoteCreate;
