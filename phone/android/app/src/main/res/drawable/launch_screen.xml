<!-- Android 12 and later draw the launcher icon by themselves. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@android:color/white" />
  <item>
    <bitmap android:gravity="center" android:src="@drawable/launch_icon" />
  </item>
</layer-list>
