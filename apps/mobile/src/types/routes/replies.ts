export type ReplyRoutes = {
  ReplyDetail: { replyId: string };
  ReplyPhoto: { replyId: string; fileId: string; title: string };
};
