<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <solid android:color="@color/brand" />
            <corners android:radius="26dp" />
        </shape>
    </item>
    <item android:drawable="@drawable/nut" />
</layer-list>
